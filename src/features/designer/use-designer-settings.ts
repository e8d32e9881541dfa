import { useEffect, useState } from 'react';
import { z } from 'zod';

import { DEFAULT_PLAN_LAYERS } from '../../drawing/plan/draw-plan';
import { useServices } from '../../services/services';

const PREFERENCE_KEY = 'designer-settings';

const settingsSchema = z.object({
  layers: z.object({ framing: z.boolean(), decking: z.boolean(), dimensions: z.boolean() }),
  isSnapping: z.boolean(),
  isHintVisible: z.boolean(),
});

type Settings = z.infer<typeof settingsSchema>;
export type DesignerSettings = Settings & { updateSettings: (changes: Partial<Settings>) => void };

const FIRST_USE_SETTINGS: Settings = {
  layers: DEFAULT_PLAN_LAYERS,
  isSnapping: true,
  isHintVisible: true,
};

/** Returns the settings of this device. If storage fails, they last until the Designer closes. */
export function useDesignerSettings(): DesignerSettings {
  const { preferences } = useServices();
  const [settings, setSettings] = useState({ ...FIRST_USE_SETTINGS, isHintVisible: false });

  useEffect(() => {
    void preferences
      .get(PREFERENCE_KEY)
      .then((json) => (json === null ? FIRST_USE_SETTINGS : settingsSchema.parse(JSON.parse(json))))
      .catch(() => FIRST_USE_SETTINGS)
      .then(setSettings);
  }, [preferences]);

  function updateSettings(changes: Partial<Settings>): void {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    preferences.set(PREFERENCE_KEY, JSON.stringify(nextSettings)).catch(console.warn);
  }

  return { ...settings, updateSettings };
}
