import type { AdventurePack, CommandName } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { SheetButton } from '../Code/SheetButton';

interface CommandsButtonProps {
  commandNames: CommandName[];
  descriptions: AdventurePack['commandDescriptions'];
}

export function CommandsButton({ commandNames, descriptions }: CommandsButtonProps): ReactNode {
  return (
    <SheetButton glyph="book-outline" label="Commands">
      {() =>
        commandNames.map((commandName) => (
          <View key={commandName} accessible>
            <AppText variant="code" tone="brand">
              {commandName}()
            </AppText>
            <AppText>{descriptions[commandName]}</AppText>
          </View>
        ))
      }
    </SheetButton>
  );
}
