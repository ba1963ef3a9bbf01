import type { ReactNode } from 'react';
import { Chip, Column, Notice, Row, Tag, Text } from '../../../components';
import { formatCount } from '../../components/format';
import { useFax, useFaxImages } from '../../hooks/useFax';
import { useServices } from '../../hooks/useServices';

export function FaxStatus(): ReactNode {
  const { faxReceiver } = useServices();
  const { phase, chart, hasSaveFailed } = useFax((state) => state);
  const isSaved = useFaxImages().some(({ id }) => id === chart?.id);
  if (hasSaveFailed) {
    return (
      <Row>
        <Column isFlexible>
          <Notice
            severity="error"
            text="Couldn’t save the chart. The phone’s storage may be full."
          />
        </Column>
        <Chip label="Try again" onPress={() => faxReceiver.saveChart()} />
      </Row>
    );
  }
  const lineCountText = formatCount(chart?.image.height ?? 0, 'line');
  return (
    <Row isWrapping>
      {phase === 'waiting' ? (
        <Tag text={isSaved ? 'In gallery' : 'Saving'} />
      ) : (
        <Tag text="Receiving" color="success" />
      )}
      <Text variant="caption" color="textSecondary" isTabular>
        {lineCountText}
        {phase === 'waiting'
          ? ' · waiting for the next chart'
          : chart && ` · ${chart.lineRateLpm} LPM`}
      </Text>
    </Row>
  );
}
