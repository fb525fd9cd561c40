import useDevice from '../../hooks/useDevice';
import Notice from './Notice';

/** Explains a refused permission, and leads to where it can be granted. */
export default function PermissionNotice(props) {
  const { links } = useDevice();
  return (
    <Notice
      tone="amber"
      action={{
        label: 'Open settings',
        onPress: () => links.openAppSettings(),
      }}
      {...props}
    />
  );
}
