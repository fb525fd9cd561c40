import Text from './Text';

export default function SectionLabel(props) {
  return <Text variant="overline" role="heading" {...props} />;
}
