import { Slot, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectFrame } from '../../../features/project-frame/project-frame';
import { ProjectLoader } from '../../../features/project-frame/project-loader';
import { PropertiesSheet } from '../../../features/properties/properties-sheet';

export default function ProjectLayout(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProjectLoader key={id} projectId={id}>
      <ProjectFrame propertiesSheet={<PropertiesSheet />}>
        <Slot />
      </ProjectFrame>
    </ProjectLoader>
  );
}
