import { useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { AppText } from '@/components/AppText';
import { categoryColor } from '@/design-system';

const HEIGHT = 72;
const PADDING = 16;

interface Props {
  title: string;
  colorIndex: number;
  /** Takes the title's place, so that the heading never needs a second line. */
  warning?: ReactNode;
  badge?: ReactNode;
  /** Shown while there is no result. */
  message: string | null;
  /** Draws the result in this width, which is in points at the standard text size. */
  children: (width: number) => ReactNode;
}

/** Keeps one height, so text never moves the buttons below. What no type size can fit scrolls. */
export function ResultPanel(props: Props) {
  const { title, colorIndex, warning, badge, message, children } = props;
  const { strong, tint, border } = categoryColor(colorIndex);
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(screen.width - 4 * PADDING);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The height follows the user's text size. A screen that is covered has none.
    const textScale = layout.height / HEIGHT;
    if (textScale > 0) setWidth((layout.width - 2 * PADDING) / textScale);
  }

  return (
    <View
      className="overflow-hidden rounded-panel border bg-card web:block"
      style={{ borderColor: border }}
    >
      <View
        className="min-h-9 flex-row flex-wrap content-center items-center justify-between gap-1.5 border-b py-1 pl-4 pr-3"
        style={{ backgroundColor: tint, borderColor: border }}
      >
        {warning ?? (
          <AppText variant="eyebrow" style={{ color: strong }}>
            {title}
          </AppText>
        )}
        {badge}
      </View>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        className="grow-0 web:block web:!h-[4.5rem] web:[contain:strict]"
        style={{ height: HEIGHT * screen.fontScale }}
        // A browser lays a block out in one pass, and a flex box in two.
        contentContainerClassName="grow justify-center px-4 web:block web:min-h-full web:content-center web:leading-[0]"
        onLayout={measure}
      >
        {message ? (
          <AppText variant="prose" tone="inkMuted">
            {message}
          </AppText>
        ) : (
          children(width)
        )}
      </ScrollView>
    </View>
  );
}
