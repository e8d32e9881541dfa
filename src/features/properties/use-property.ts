import type { DeckProperties } from '../../engine/design/deck-design';
import { updateProperties } from '../../engine/design/update-properties';
import { useProjectActions, useProjectState } from '../../project/project-context';

export type PropertyBinding<Value> = { value: Value; onChange: (value: Value) => void };

/** Binds a control to one property of the open design. Each change is one undo step. */
export function useProperty<Key extends keyof DeckProperties>(
  key: Key,
): PropertyBinding<DeckProperties[Key]> {
  const { updateDesign } = useProjectActions();
  return {
    value: useProjectState((state) => state.project.design.properties[key]),
    onChange: (value) => updateDesign((design) => updateProperties(design, { [key]: value })),
  };
}
