import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { StickyFooter } from '@/components/StickyFooter';

interface Props extends ButtonProps {
  count: string;
  detail: string;
}

export function CountFooter({ count, detail, ...button }: Props) {
  return (
    <StickyFooter>
      <View aria-live="polite" className="max-w-full grow">
        <AppText variant="rowTitle">{count}</AppText>
        <AppText variant="note" tone="inkMuted">
          {detail}
        </AppText>
      </View>
      <Button className="min-w-36 grow" {...button} />
    </StickyFooter>
  );
}
