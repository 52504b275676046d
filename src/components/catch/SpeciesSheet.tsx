import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  listSpeciesOptions,
  resolveSpecies,
  searchSpecies,
} from '../../domain/catches/speciesSearch';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useFormatter } from '../../hooks/common/useFormatter';
import { BottomSheet } from '../common/BottomSheet';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { TextField } from '../common/TextField';

interface SpeciesSheetProps {
  species: string;
  recentSpecies: readonly string[];
  onSelect: (species: string) => void;
  onClose: () => void;
}

/** The search field is in the footer, where it stays in place while the list above it shrinks. */
export function SpeciesSheet({
  species,
  recentSpecies,
  onSelect,
  onClose,
}: SpeciesSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  const options = useMemo(
    () => listSpeciesOptions(recentSpecies, formatter),
    [recentSpecies, formatter],
  );

  const typedSpecies = resolveSpecies(options, searchText);
  const isTooLong = typedSpecies.length > MAX_NAME_LENGTH;
  const isListed = options.some(({ value }) => value === typedSpecies);
  const isFreeText = typedSpecies !== '' && !isListed && !isTooLong;

  return (
    <BottomSheet
      title={t('catches.species.all')}
      onClose={onClose}
      footer={
        <TextField
          label={t('catches.species.search')}
          isLabelHidden
          placeholder={t('catches.species.search')}
          value={searchText}
          error={
            isTooLong ? t('setup.validation.tooLong', { maxLength: MAX_NAME_LENGTH }) : undefined
          }
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearchText}
          onSubmitEditing={isListed ? () => onSelect(typedSpecies) : undefined}
        />
      }
    >
      <View>
        <View role="radiogroup" aria-label={t('catches.species.all')}>
          {searchSpecies(options, searchText).map(({ value, label }, optionIndex) => (
            <Fragment key={value}>
              {optionIndex > 0 && <Divider />}
              <RadioRow
                title={label}
                isSelected={value === species}
                onPress={() => onSelect(value)}
              />
            </Fragment>
          ))}
        </View>
        {isFreeText && (
          <ListRow
            icon="add"
            title={t('catches.species.useText', { text: typedSpecies })}
            onPress={() => onSelect(typedSpecies)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
