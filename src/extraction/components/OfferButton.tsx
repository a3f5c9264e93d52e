import { TextButton } from '@/components/TextButton';
import { t } from '@/strings';

export function OfferButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}) {
  return (
    <TextButton
      icon="cut-outline"
      className="self-start"
      label={t.extraction.use(name)}
      onPress={onPress}
    />
  );
}
