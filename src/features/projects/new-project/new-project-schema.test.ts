import { newProjectSchema } from './new-project-schema';

const VALUES = {
  name: 'Patio',
  shape: 'straight',
  attachment: 'house',
  units: 'metric',
  width: '4.8',
  depth: '3.6',
};

function getErrors(overrides) {
  const { error } = newProjectSchema.safeParse({ ...VALUES, ...overrides });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

test('newProjectSchema trims the name', () => {
  expect(newProjectSchema.parse({ ...VALUES, name: '  Patio ' }).name).toBe('Patio');
});

test('newProjectSchema accepts a name of 60 characters', () => {
  expect(getErrors({ name: 'a'.repeat(60) })).toEqual({});
});

test('newProjectSchema rejects a name of 61 characters', () => {
  expect(getErrors({ name: 'a'.repeat(61) })).toEqual({ name: 'Use 60 characters or fewer' });
});

test('newProjectSchema reports every invalid field', () => {
  expect(getErrors({ name: ' ', width: '31' })).toEqual({
    name: 'Give your deck a name',
    width: 'Enter 0.30 m to 30.48 m',
  });
});

test('newProjectSchema ignores the depth of a regular shape', () => {
  expect(getErrors({ shape: 'octagon', depth: '' })).toEqual({});
});

test('newProjectSchema rejects a size that gives the template a short edge', () => {
  expect(getErrors({ shape: 'u', depth: '0.4' })).toEqual({
    depth: 'That size does not suit this shape. Edges must be at least 0.30 m long',
  });
});
