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
  const label = t.extraction.methods[method];
  const spoken = `${t.extraction.method} ${label}`;
  return <Pill label={label} spoken={spoken} {...LOOKS[method]} />;
}
