import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footer } from '../../../components/Footer';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import type { ImageSource } from '../../../services/types';

type Props = {
  isVisible: boolean;
  title: string;
  /** Called after the sheet has left the screen, since iOS can present the picker only then. */
  onSelect: (source: ImageSource) => void;
  onClose: () => void;
};

export function ImageSourceSheet({ isVisible, title, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const selectedSourceRef = useRef<ImageSource>(null);

  function selectSource(source: ImageSource) {
    selectedSourceRef.current = source;
    onClose();
  }

  function reportSelection() {
    if (selectedSourceRef.current) {
      onSelect(selectedSourceRef.current);
      selectedSourceRef.current = null;
    }
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onDismissed={reportSelection}>
      <Footer style={styles.rows}>
        <ListRow
          icon={Images}
          label={t('setup.images.gallery')}
          onPress={() => selectSource('gallery')}
        />
        <ListRow
          icon={Camera}
          label={t('setup.images.camera')}
          hasDivider={false}
          onPress={() => selectSource('camera')}
        />
      </Footer>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 0, paddingTop: 0 },
});
