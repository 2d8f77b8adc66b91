import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { Button } from '../buttons/Button';
import { PagedList, type ListQuery } from '../list-items/PagedList';
import { Row } from '../list-items/Row';
import { BottomSheet } from '../modals/BottomSheet';
import { Icon } from '../texts/Icon';
import type { Option } from './option';
import { SearchInput } from './SearchInput';

/** A hook that gives the options that match a search. */
export type OptionSource = (search: string) => ListQuery<Option>;

interface Props {
  title: string;
  source: OptionSource;
  onPick(option: Option): void;
  onClose(): void;
  chosen?: readonly string[];
  /** With this, the sheet stays open after a pick, under a Done button. */
  onPickAll?(options: readonly Option[]): void;
}

export function PickerSheet({
  title,
  source: useOptions,
  onPick,
  onClose,
  chosen = [],
  onPickAll,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useOptions(useDebounced(search.trim()));
  const { items, hasNextPage } = query;
  const multiple = onPickAll !== undefined;
  const header = (
    <>
      <SearchInput value={search} onChange={setSearch} />
      {multiple && items.length > 1 && !hasNextPage && (
        <Button
          variant="link"
          label={t('phone.chooseAll', { number: items.length })}
          onPress={() => onPickAll(items)}
        />
      )}
    </>
  );
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      scroll={false}
      footer={multiple && <Button label={t('shell.done')} onPress={onClose} />}
    >
      <PagedList
        query={query}
        gap={0}
        keyOf={option => option.value}
        header={header}
        empty={{ icon: Search, tone: 'neutral', title: t('shell.noMatch') }}
        renderItem={option => (
          <Row
            title={option.label}
            subtitle={option.detail}
            trailing={
              chosen.includes(option.value) ? (
                <View role="img" aria-label={t('shell.chosen')}>
                  <Icon icon={multiple ? SquareCheck : Check} color="good" />
                </View>
              ) : (
                multiple && <Icon icon={Square} color="muted" />
              )
            }
            onPress={() => {
              onPick(option);
              if (!multiple) onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
