import type { ReactNode } from 'react';

import type { SkyView } from './useSkyView';
import { formatDateTime } from '../../../utils/worlds/formatDateTime';
import { Chip } from '../../Chip';
import { LabeledSlider } from '../../LabeledSlider';
import { DetailCard } from '../DetailCard';

interface SkyTimeCardProps {
  view: SkyView;
  onClose: () => void;
}

function formatOffset(offset: number): string {
  return `${offset < 0 ? '−' : '+'}${Math.abs(offset)}`;
}

export function SkyTimeCard({ view, onClose }: SkyTimeCardProps): ReactNode {
  const { offsetHours, offsetDays, updateSettings } = view;
  return (
    <DetailCard
      title={formatDateTime(view.date)}
      subtitle="In this device’s time zone"
      onClose={onClose}
    >
      <LabeledSlider
        label="Hours"
        min={-12}
        max={12}
        step={0.25}
        value={offsetHours}
        valueText={formatOffset(offsetHours)}
        onChange={(value) => updateSettings({ offsetHours: value })}
      />
      <LabeledSlider
        label="Days"
        min={-183}
        max={183}
        step={1}
        value={offsetDays}
        valueText={formatOffset(offsetDays)}
        onChange={(value) => updateSettings({ offsetDays: value })}
      />
      <Chip label="Back to now" onPress={() => updateSettings({ offsetHours: 0, offsetDays: 0 })} />
    </DetailCard>
  );
}
