import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ColorDot } from '@/components/ColorDot';
import { Icon, type IconName } from '@/components/Icon';
import { categoryColor, theme } from '@/design-system';
import { t } from '@/strings';
import type { Target } from '../domain/category';
import { templateToShow } from '../templateToShow';

const NO_COLOR = {
  strong: theme.inkSoft,
  tint: theme.well,
  border: theme.rule,
};

export function TargetLine({
  target,
  icon,
}: {
  target: Target;
  icon?: IconName;
}) {
  const { strong, tint, border } = target
    ? categoryColor(target.colorIndex)
    : NO_COLOR;
  return (
    <View
      className="min-h-11 flex-row items-center gap-2 border-b px-5 py-0.5"
      style={{ backgroundColor: tint, borderColor: border }}
    >
      <ColorDot color={strong} size={8} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText
          variant="control"
          className="max-w-full"
          style={{ color: strong }}
        >
          {target?.name ?? t.batch.noLabel}
        </AppText>
        <AppText
          variant="note"
          className="max-w-full"
          style={{ color: strong }}
        >
          {target ? templateToShow(target.template) : t.batch.noLabelHint}
        </AppText>
      </View>
      {icon && <Icon name={icon} size={18} />}
    </View>
  );
}
