import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import {
  Button,
  Column,
  createStyles,
  DetailScreen,
  EmptyState,
  RADIUS,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import { useFaxImages } from '../../hooks/useFax';
import { MAX_THUMBNAIL_LINE_COUNT } from '../../services/modes/fax/createThumbnail';
import { FAX_WIDTH } from '../../services/modes/fax/faxFormat';
import type { FaxImage } from '../../services/modes/fax/FaxGallery';
import type { RootScreenProps } from '../root/routes';
import { loadThumbnailUri, useGalleryFile } from './chartImages';
import { describeChart, getChartTitle } from './describeChart';

export function FaxGalleryScreen({ navigation }: RootScreenProps<'FaxGallery'>): ReactNode {
  const styles = useStyles();
  const records = useFaxImages();
  return (
    <DetailScreen title="Fax gallery" onBack={navigation.goBack}>
      {records.length === 0 ? (
        <EmptyState
          icon={Images}
          title="No charts yet"
          message="Every chart that you receive is kept here, even a partial one."
        >
          <Button label="Receive a chart" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <FlashList
          data={records}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <ChartCard
              record={item}
              onPress={() => navigation.navigate('FaxChart', { imageId: item.id })}
            />
          )}
        />
      )}
    </DetailScreen>
  );
}

function ChartCard({ record, onPress }: { record: FaxImage; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const uri = useGalleryFile(record, loadThumbnailUri);
  const title = getChartTitle(record);
  const description = describeChart(record);
  const aspectRatio = FAX_WIDTH / Math.min(record.lineCount, MAX_THUMBNAIL_LINE_COUNT);
  return (
    <Touchable label={`${title}, ${description}`} onPress={onPress} style={styles.card}>
      <Image source={uri ? { uri } : undefined} style={[styles.thumbnail, { aspectRatio }]} />
      <Row style={styles.caption}>
        <Column gap="none" isFlexible>
          <Text weight="semibold">{title}</Text>
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        </Column>
        {record.isPartial && <Tag text="Partial" />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: {
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: '100%', backgroundColor: colors.surfaceRaised },
  caption: { padding: SPACING.md },
}));
