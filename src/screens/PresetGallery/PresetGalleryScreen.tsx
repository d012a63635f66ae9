import { Screen } from '../../components/Screen';

export function PresetGalleryScreen() {
  return (
    <Screen type="stack" title="PresetGallery">
      {null}
    </Screen>
  );
}
