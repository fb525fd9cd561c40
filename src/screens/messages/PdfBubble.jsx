import { StyleSheet } from 'react-native';
import { Column, IconTile, Row, Text } from '../../components/common';
import { colors } from '../../theme';
import Bubble from './Bubble';
import { describeSize, nameOf } from './wording';

export default function PdfBubble({ attachment, isOurs }) {
  return (
    <Bubble isOurs={isOurs}>
      <Row>
        <IconTile icon="file-document-outline" />
        <Column gap="none" style={styles.words}>
          <Text
            variant="strong"
            color={isOurs ? colors.onBrand : colors.heading}
            numberOfLines={2}
          >
            {nameOf(attachment)}
          </Text>
          <Text
            variant="supporting"
            color={isOurs ? colors.onBrand : colors.muted}
          >
            PDF · {describeSize(attachment.size)}
          </Text>
        </Column>
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
