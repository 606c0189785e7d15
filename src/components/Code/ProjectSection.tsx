import { useNavigation } from '@react-navigation/native';
import type { StudioPack } from '@tawny/domain/studio';
import type { ReactNode } from 'react';

import { ListCard } from './ListCard';
import { useCodeProjects } from '../../hooks/studio/useCodeProjects';
import { AppText } from '../AppText';
import { Grid } from '../Grid';
import { IconTile } from '../IconTile';
import { Section } from '../Section';

interface ProjectSectionProps {
  pack: StudioPack;
}

export function ProjectSection({ pack: { tracks, icons } }: ProjectSectionProps): ReactNode {
  const navigation = useNavigation();
  const projects = useCodeProjects();
  return (
    <Section title="Your projects">
      {projects.length === 0 && (
        <AppText tone="textSecondary">
          Tap + to try an idea of your own. It saves itself on this device as you type.
        </AppText>
      )}
      <Grid minColumnWidth={280}>
        {projects.map(({ id, name, language }) => {
          const track = tracks.find((candidate) => candidate.language === language);
          return (
            <ListCard
              key={id}
              leading={track && <IconTile icon={icons[track.icon]} tint={track.tint} size={44} />}
              title={name}
              caption={track?.name}
              onPress={() => navigation.navigate('CodeProject', { projectId: id })}
            />
          );
        })}
      </Grid>
    </Section>
  );
}
