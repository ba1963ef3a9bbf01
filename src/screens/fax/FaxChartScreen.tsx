import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  Button,
  Column,
  ConfirmSheet,
  DetailScreen,
  EmptyState,
  IconButton,
  Row,
  Spinner,
  Text,
  useDisclosure,
  useToast,
} from '../../../components';
import { useFaxImages } from '../../hooks/useFax';
import { useServices } from '../../hooks/useServices';
import type { FaxImage } from '../../services/modes/fax/FaxGallery';
import type { RootScreenProps } from '../root/routes';
import { loadChart, useGalleryFile } from './chartImages';
import { describeChart, getChartTitle } from './describeChart';
import { ZoomableChart } from './ZoomableChart';

export function FaxChartScreen({ navigation, route }: RootScreenProps<'FaxChart'>): ReactNode {
  const record = useFaxImages().find(({ id }) => id === route.params.imageId);
  return record && <StoredChart record={record} onBack={navigation.goBack} />;
}

function StoredChart({ record, onBack }: { record: FaxImage; onBack: () => void }): ReactNode {
  const { faxGallery } = useServices();
  const showToast = useToast();
  const deleteSheet = useDisclosure();
  const image = useGalleryFile(record, loadChart);

  const exportChart = (): void =>
    void faxGallery.exportImage(record).then(
      (isSaved) => isSaved && showToast('Chart saved'),
      () =>
        showToast(
          'Couldn’t save the chart. It may be in that folder already, or the storage is full.',
          'error',
        ),
    );
  const shareChart = (): void =>
    void faxGallery
      .shareImage(record)
      .catch(() =>
        showToast('Couldn’t share the chart. The phone’s storage may be full.', 'error'),
      );
  const deleteChart = (): void => {
    try {
      faxGallery.deleteImage(record);
      showToast('Chart deleted');
      onBack();
    } catch {
      showToast('Couldn’t delete the chart. Try again.', 'error');
    }
  };

  return (
    <DetailScreen
      title={getChartTitle(record)}
      onBack={onBack}
      actions={
        <IconButton
          label="Delete chart"
          icon={Trash}
          color="danger"
          shape="plain"
          onPress={deleteSheet.open}
        />
      }
      footer={
        <>
          <Text variant="label" color="textSecondary" align="center">
            {describeChart(record)}
          </Text>
          <Row>
            <Button
              isFlexible
              label="Save to files"
              icon={Download}
              variant="secondary"
              isDisabled={!image}
              onPress={exportChart}
            />
            <Button
              isFlexible
              label="Share"
              icon={Share}
              isDisabled={!image}
              onPress={shareChart}
            />
          </Row>
        </>
      }
    >
      {image && <ZoomableChart image={image} />}
      {image === undefined && (
        <Column isFlexible justify="center">
          <Spinner color="accent" />
        </Column>
      )}
      {image === null && (
        <EmptyState
          icon={ImageOff}
          title="Can’t open this chart"
          message="Its file is missing or damaged. You can delete it."
        />
      )}
      {deleteSheet.isOpen && (
        <ConfirmSheet
          title="Delete this chart?"
          message="It is removed from the gallery. Copies that you saved or shared stay."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteChart}
          onClose={deleteSheet.close}
        />
      )}
    </DetailScreen>
  );
}
