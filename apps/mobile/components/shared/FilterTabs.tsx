import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterTabsProps<Value> {
  /** What a screen reader calls the set. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs with a teal underline. They share the width, and scroll when they need more. */
export function FilterTabs<Value>({ label, options, value, onChange }: FilterTabsProps<Value>) {
  return (
    <View className="border-b border-inactive">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow">
        <View role="tablist" aria-label={label} className="grow flex-row px-2">
          {options.map((option) => {
            const selected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                className="grow items-center justify-end px-2">
                <View
                  className={`border-b-2 px-1 py-2.5 ${selected ? 'border-brand' : 'border-transparent'}`}>
                  <AppText weight="semibold" colour={selected ? 'brand' : 'muted'}>
                    {option.label}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
