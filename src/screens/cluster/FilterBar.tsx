import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  Grid,
  type Option,
  Row,
  Sheet,
  TOUCH_TARGET_SIZE,
  useDisclosure,
} from '../../../components';
import { formatBandName } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useSpotFilter } from '../../hooks/useSpots';
import { BANDS } from '../../services/bandPlan/bands';
import { MODE_GROUPS } from '../../services/spots/spotModes';

const MAX_NAMED_OPTION_COUNT = 2;
const MODE_OPTIONS = MODE_GROUPS.map((group) => ({ value: group, label: group }));
const BAND_OPTIONS = BANDS.filter(({ defaultHz }) => defaultHz).map(({ name }) => ({
  value: name,
  label: formatBandName(name),
}));

export function FilterBar(): ReactNode {
  const { spotFilter } = useServices();
  const { bands, modeGroups, isNeededOnly } = useSpotFilter();
  return (
    <Row isWrapping>
      <FilterChip
        label="Band"
        pluralNoun="bands"
        options={BAND_OPTIONS}
        values={bands}
        onChange={(values) => spotFilter.update({ bands: values })}
      />
      <FilterChip
        label="Mode"
        pluralNoun="modes"
        options={MODE_OPTIONS}
        values={modeGroups}
        onChange={(values) => spotFilter.update({ modeGroups: values })}
      />
      <Chip
        label="Needed only"
        icon={isNeededOnly ? Check : undefined}
        isSelected={isNeededOnly}
        onPress={() => spotFilter.update({ isNeededOnly: !isNeededOnly })}
      />
    </Row>
  );
}

interface FilterChipProps<TValue> {
  label: string;
  pluralNoun: string;
  options: readonly Option<TValue>[];
  values: TValue[];
  onChange: (values: TValue[]) => void;
}

/** A chip that opens a sheet in which any number of options can be selected. */
function FilterChip<TValue>({
  label,
  pluralNoun,
  options,
  values,
  onChange,
}: FilterChipProps<TValue>): ReactNode {
  const sheet = useDisclosure();
  const selectedOptions = options.filter(({ value }) => values.includes(value));
  const summary =
    values.length > MAX_NAMED_OPTION_COUNT
      ? `${values.length} ${pluralNoun}`
      : selectedOptions.map((option) => option.label).join(', ');
  const toggleValue = (value: TValue): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  const clearValues = (): void => {
    onChange([]);
    sheet.close();
  };

  return (
    <>
      <Chip
        label={`${label} filter: ${summary || 'all'}`}
        text={summary || label}
        trailingIcon={ChevronDown}
        isSelected={values.length > 0}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={`Show these ${pluralNoun}`} onClose={sheet.close}>
          <Grid columnCount={3}>
            {options.map((option) => (
              <Chip
                key={option.label}
                label={option.label}
                icon={selectedOptions.includes(option) ? Check : undefined}
                isSelected={selectedOptions.includes(option)}
                hitSlop={0}
                onPress={() => toggleValue(option.value)}
                style={styles.option}
              />
            ))}
          </Grid>
          <Grid columnCount={2}>
            <Button label={`All ${pluralNoun}`} variant="secondary" onPress={clearValues} />
            <Button label="Done" onPress={sheet.close} />
          </Grid>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { minHeight: TOUCH_TARGET_SIZE } });
