import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, sizes } from '../../themes/theme';
import type { ChoiceProps } from '../inputs/option';
import { Text } from '../texts/Text';
import { Touchable } from './Touchable';

/** Two to four views of one screen. */
export function SegmentedTabs<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            radius={radii.pill}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text
              variant={options.length > 3 ? 'caption' : 'label'}
              weight="medium"
              color={selected ? 'onAccent' : 'muted'}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    // With large text the tabs take a second line, and no word is cut.
    flexWrap: 'wrap',
    borderRadius: sizes.target / 2,
    backgroundColor: colors.field,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    paddingHorizontal: 6,
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accent },
}));
