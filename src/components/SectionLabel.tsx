import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="eyebrow"
      tone="inkMuted"
      className="px-1 pb-2 pt-4"
    >
      {text}
    </AppText>
  );
}
