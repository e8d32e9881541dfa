import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { DeleteDialog } from './delete-dialog';
import { projectNameSchema, type Project } from '../../protocol/project-schema';
import { useProjectRepository } from '../../session/use-project-repository';
import { Menu, type MenuAnchor } from '../../ui/menu';
import { NameDialog } from '../../ui/name-dialog';

type ProjectActionsProps = {
  project: Project;
  anchor: MenuAnchor;
  onDuplicate: () => void;
  onClose: () => void;
};

/** The menu of a project card, and the dialog that replaces it. */
export function ProjectActions({
  project,
  anchor,
  onDuplicate,
  onClose,
}: ProjectActionsProps): ReactElement {
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const repository = useProjectRepository();

  if (dialog === 'rename') {
    return (
      <NameDialog
        title="Rename deck"
        initialName={project.name}
        nameSchema={projectNameSchema}
        onSave={(name) => repository.updateProject(project, { name })}
        onClose={onClose}
      />
    );
  }
  if (dialog === 'delete') return <DeleteDialog project={project} onClose={onClose} />;
  return (
    <Menu
      title={project.name}
      anchor={anchor}
      onClose={onClose}
      items={[
        { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
        {
          label: 'Duplicate',
          icon: Copy,
          onPress: () => {
            onClose();
            onDuplicate();
          },
        },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setDialog('delete') },
      ]}
    />
  );
}
