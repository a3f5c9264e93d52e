import { Pill } from '@/components/Pill';
import { t } from '@/strings';
import type { ExtractionMethod } from '../domain/extractName';

const LOOKS = {
  pattern: { tone: 'success' },
  device_ai: { tone: 'assist', icon: 'sparkles' },
  cloud_ai: { tone: 'assist', icon: 'cloud' },
  none: { tone: 'inkSoft' },
} as const;

export function MethodBadge({ method }: { method: ExtractionMethod }) {
  return (
    <Pill
      caption={t.extraction.method}
      label={t.extraction.methods[method]}
      {...LOOKS[method]}
    />
  );
}
