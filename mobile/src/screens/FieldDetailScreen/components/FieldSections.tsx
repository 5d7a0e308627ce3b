import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {PagedList} from '@bhunadi/mobile/src/components/PagedList';
import {ReadingCard} from '@bhunadi/mobile/src/components/reading/ReadingCard';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useListReadingsInfiniteQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import {FieldPropertiesCard} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/FieldPropertiesCard';
import {
  SectionTabs,
  type Section,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/SectionTabs';
import {SoilTestRow} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/SoilTestRow';
import {TrendCard} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/TrendCard';

type Props = {field: Field};

/** Both sections share one list, so switching between them keeps the scroll offset. */
export const FieldSections = ({field}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('readings');
  const query = useListReadingsInfiniteQuery({fieldId: field.id});
  const hasReadings = Boolean(query.data?.pages[0].items.length);
  const showsTrends = hasReadings && section === 'trends';

  return (
    <PagedList
      query={query}
      header={
        <>
          <FieldPropertiesCard field={field} />
          <SoilTestRow field={field} />
          {hasReadings && (
            <SectionTabs selectedSection={section} onSelect={setSection} />
          )}
          {showsTrends && (
            <>
              <TrendCard field={field} />
              <MenuCard>
                <MenuRow
                  icon="compare-horizontal"
                  label={t('compare.title')}
                  onPress={() =>
                    navigation.navigate('Compare', {fieldId: field.id})
                  }
                />
              </MenuCard>
            </>
          )}
        </>
      }
      isHeaderOnly={showsTrends}
      renderItem={reading => <ReadingCard reading={reading} />}
      emptyState={
        <EmptyState
          icon="pulse"
          title={t('fields.noReadings')}
          message={t('fieldDetail.noReadingsHint')}
        />
      }
    />
  );
};
