import { useState } from 'react';
import type { ReactNode } from 'react';

import { MAX_PROJECT_NAME_LENGTH } from '../../utils/studio/codeProjects';
import { DangerButton } from '../Account/DangerButton';
import { AppText } from '../AppText';
import { OutlinedField } from '../OutlinedField';
import { PrimaryButton } from '../PrimaryButton';
import { TextButton } from '../TextButton';

interface ProjectOptionsProps {
  name: string;
  onRename: (name: string) => void;
  onDelete: () => void;
}

export function ProjectOptions({ name, onRename, onDelete }: ProjectOptionsProps): ReactNode {
  const [typedName, setTypedName] = useState(name);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const newName = typedName.trim().replace(/\s+/g, ' ');

  function saveName(): void {
    if (newName !== '') onRename(newName);
  }

  if (isConfirmingDeletion) {
    return (
      <>
        <AppText>“{name}” is only on this device. Once deleted, it can’t be brought back.</AppText>
        <DangerButton label="Delete for good" onPress={onDelete} />
        <TextButton label="Keep it" onPress={() => setIsConfirmingDeletion(false)} />
      </>
    );
  }
  return (
    <>
      <OutlinedField
        label="Name"
        value={typedName}
        onChangeText={setTypedName}
        onSubmitEditing={saveName}
        maxLength={MAX_PROJECT_NAME_LENGTH}
        returnKeyType="done"
        errorMessage={newName === '' ? 'Give your project a name.' : undefined}
      />
      <PrimaryButton label="Save name" onPress={saveName} isDisabled={newName === ''} />
      <DangerButton label="Delete project" onPress={() => setIsConfirmingDeletion(true)} />
    </>
  );
}
