import { Remark } from '@/components/Remark';
import { t } from '@/strings';
import type { AiProgress } from '../domain/createNameAssistant';

const LOOKS = {
  asking: { icon: 'sparkles-outline', tone: 'assist' },
  cloudUnavailable: { icon: 'cloud-offline-outline', tone: 'brass' },
} as const;

export function AiStatus({ progress }: { progress: AiProgress }) {
  if (progress === 'idle') return null;
  return <Remark text={t.extraction[progress]} {...LOOKS[progress]} />;
}
