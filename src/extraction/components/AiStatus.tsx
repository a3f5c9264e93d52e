import { Remark } from '@/components/Remark';
import { t } from '@/strings';
import type { NameReading } from '../domain/readContactName';

export function AiStatus({ reading }: { reading: NameReading }) {
  if (reading.awaitsAi)
    return (
      <Remark
        icon="sparkles-outline"
        tone="assist"
        text={t.extraction.asking}
      />
    );
  if (!reading.cloudUnavailable) return null;
  return (
    <Remark
      icon="cloud-offline-outline"
      tone="brass"
      text={t.extraction.cloudUnavailable}
    />
  );
}
