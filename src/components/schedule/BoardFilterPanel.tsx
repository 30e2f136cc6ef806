import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  PickerField,
  PickerSheet,
  SearchField,
  type Option,
  type PickerSource,
} from '@/components/ui';
import { useProjectPicker } from '@/hooks/projects/useProjectPicker';
import type { BoardFilters } from '@/hooks/schedule/useBoardFilters';
import { useClientPicker } from '@/hooks/schedule/useScheduleBoard';
import type { SearchText } from '@/hooks/useSearchText';

type PickerProps = {
  label: string;
  placeholder: string;
  source: PickerSource;
  value: Option | null;
  onChange: (option: Option | null) => void;
};

function FilterPicker({ label, placeholder, source, value, onChange }: PickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="flex-1">
      <PickerField
        label={label}
        icon={ArrowDown01Icon}
        text={value?.label ?? ''}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <PickerSheet
        {...source}
        visible={isOpen}
        title={label}
        selectedValues={value ? [value.value] : []}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

type Props = {
  filters: BoardFilters;
  search: SearchText;
  onChange: (changes: Partial<BoardFilters>) => void;
};

export function BoardFilterPanel({ filters, search, onChange }: Props): ReactElement {
  const { t } = useTranslation('schedule');
  return (
    <>
      <SearchField
        value={search.text}
        placeholder={t('board.search')}
        onChangeText={search.setText}
      />
      <View className="flex-row gap-2.5">
        <FilterPicker
          label={t('board.client')}
          placeholder={t('board.allClients')}
          source={useClientPicker()}
          value={filters.client}
          onChange={(client) => onChange({ client })}
        />
        <FilterPicker
          label={t('board.project')}
          placeholder={t('board.allProjects')}
          source={useProjectPicker()}
          value={filters.project}
          onChange={(project) => onChange({ project })}
        />
      </View>
    </>
  );
}
