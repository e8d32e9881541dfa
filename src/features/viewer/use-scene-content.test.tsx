import { renderHook } from '@testing-library/react-native';

import { useSceneContent } from './use-scene-content';
import { createFailingDesign } from '../../../test/fixtures/failing-design';
import { createCheckedProject } from '../../../test/fixtures/test-project';
import { updateProperties } from '../../engine/design/update-properties';
import type { Project } from '../../protocol/project-schema';

const failedProject = createCheckedProject({ design: createFailingDesign() });

async function getWeakMemberTypes(project: Project) {
  const { result } = await renderHook(() => useSceneContent(project));
  const { model, weakMemberIds } = result.current.content;
  return [
    ...new Set(model.members.filter(({ id }) => weakMemberIds.has(id)).map(({ type }) => type)),
  ];
}

test('a failed check marks its members', async () => {
  expect(await getWeakMemberTypes(failedProject)).toEqual(['joist']);
});

test('a stale check marks nothing', async () => {
  const design = updateProperties(failedProject.design, { heightMm: 1500 });
  expect(await getWeakMemberTypes({ ...failedProject, design })).toEqual([]);
});

test('an unchecked deck has no marked members', async () => {
  expect(await getWeakMemberTypes({ ...failedProject, lastCheck: null })).toEqual([]);
});
