import { Button } from '@/components/Button';
import { t } from '@/strings';

export function NewCategoryButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      testID="new-category"
      icon="add"
      label={t.categories.add}
      onPress={onPress}
    />
  );
}
