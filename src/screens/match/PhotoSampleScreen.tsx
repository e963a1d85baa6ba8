import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Swatch } from '../../components/color/Swatch';
import type { RelativePoint } from '../../components/DragSurface';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LiveText } from '../../components/LiveText';
import { useStores } from '../../context/StoresContext';
import { sampleColor } from '../../domain/photo/sampleColor';
import { useAddThread } from '../../hooks/useAddThread';
import { useViewState } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import type { Photo } from '../../services/photos';
import { RADII } from '../../theme/metrics';
import { MatchResults } from './MatchResults';
import { PhotoCanvas } from './PhotoCanvas';
import { usePhotoPicker } from './usePhotoPicker';

function sampleHex({ pixels }: Photo, point: RelativePoint): string | null {
  const sample = sampleColor(pixels, point.x * pixels.width, point.y * pixels.height);
  return sample.status === 'sampled' ? sample.hex : null;
}

export function PhotoSampleScreen({ navigation }: ScreenProps<'PhotoSample'>): ReactNode {
  const { viewStore } = useStores();
  const [photo] = useViewState('photo');
  const [selection, setSelection] = useState<{ photo: Photo; point: RelativePoint } | null>(null);
  const addThread = useAddThread();
  const choosePhoto = usePhotoPicker();
  const point = selection?.photo === photo ? selection.point : null;
  const hex = photo && point && sampleHex(photo, point);
  const deferredHex = useDeferredValue(hex);

  // Only the sampled hex outlives this screen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => viewStore.setState({ photo: null })),
    [navigation, viewStore],
  );

  function matchColor(hexText: string): void {
    viewStore.setState({ matchTarget: { hexText, threadId: null } });
    navigation.goBack();
  }

  const instruction = point
    ? 'That spot is transparent. Try another.'
    : 'Tap or drag on the photo to sample a color.';

  return (
    <Screen
      title="Sample a color"
      actions={
        <IconButton label="Choose another image" icon="images-outline" onPress={choosePhoto} />
      }
      footer={
        hex && (
          <>
            <Button label="Match this color" shouldGrow onPress={() => matchColor(hex)} />
            <Button
              label="Save as thread"
              variant="soft"
              shouldGrow
              onPress={() => addThread({ hex })}
            />
          </>
        )
      }
    >
      <ScrollBody>
        <Row gap="md">
          <Swatch hex={hex} style={styles.swatch} />
          <LiveText
            text={hex ?? instruction}
            variant={hex ? 'figure' : 'caption'}
            tone={hex ? 'text' : 'muted'}
          />
        </Row>
        {photo && (
          <PhotoCanvas
            photo={photo}
            point={point}
            hex={hex}
            onPoint={(nextPoint) => setSelection({ photo, point: nextPoint })}
          />
        )}
        {deferredHex && <MatchResults targetHex={deferredHex} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ swatch: { width: 62, height: 44, borderRadius: RADII.sm } });
