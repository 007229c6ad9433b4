import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SwitchSelector from 'react-native-switch-selector';

import { SPLIT_WAYS, type SplitWay } from '@/hooks/split/use-split-form';
import { palette } from '@/theme/tones';

const LABEL = { fontFamily: 'Pretendard', fontWeight: '600' } as const;
const TARGET = { height: 48 };

interface WaySwitchProps {
  way: SplitWay;
  onChange: (way: SplitWay) => void;
}

export function WaySwitch({ way, onChange }: WaySwitchProps) {
  const { t } = useTranslation();
  const options = SPLIT_WAYS.map((value) => {
    const label = t(`split.ways.${value}`);
    // The library gives its options no selected state, so the label has to say it.
    return {
      value,
      label,
      accessibilityLabel: value === way ? t('split.chosenWay', { label }) : label,
    };
  });
  return (
    // The library sets its text in pixels, which a browser's text size would not enlarge.
    <View className="web:[&_*]:!text-sm">
      <SwitchSelector
        options={options}
        initial={SPLIT_WAYS.indexOf(way)}
        onPress={onChange}
        touchableProps={{ role: 'button' }}
        height={42}
        buttonMargin={3}
        borderRadius={12}
        backgroundColor={palette.inactive}
        buttonColor={palette.surface}
        textColor={palette.muted}
        selectedColor={palette.brand}
        textStyle={LABEL}
        selectedTextStyle={LABEL}
        textContainerStyle={TARGET}
        selectedTextContainerStyle={TARGET}
      />
    </View>
  );
}
