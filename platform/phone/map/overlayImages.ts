import * as FileSystem from '@dr.pogodin/react-native-fs';
import type { ImageRequireSource, ImageURISource } from 'react-native';
import type { BundledAirportCode } from '../../../core/plans/bundledPlans';
import type {
  OverlaySource,
  UploadedOverlays,
} from '../../../src/services/indoorMap';
import { downloadVerifiedFile } from '../fileDownload';

const BUNDLED_IMAGES: Record<
  BundledAirportCode,
  Record<number, ImageRequireSource>
> = {
  JFK: {
    1: require('../../../assets/plans/generated/JFK-level-1.png'),
    2: require('../../../assets/plans/generated/JFK-level-2.png'),
    3: require('../../../assets/plans/generated/JFK-level-3.png'),
  },
  LAX: {
    1: require('../../../assets/plans/generated/LAX-level-1.png'),
    2: require('../../../assets/plans/generated/LAX-level-2.png'),
  },
  ORD: {
    1: require('../../../assets/plans/generated/ORD-level-1.png'),
    2: require('../../../assets/plans/generated/ORD-level-2.png'),
  },
};

function getDirectory({ airportId }: UploadedOverlays): string {
  return `${FileSystem.DocumentDirectoryPath}/plans/${airportId}`;
}

function getFileName({ version }: UploadedOverlays, level: number): string {
  return `version-${version}-level-${level}.png`;
}

/** An uploaded plan's file exists once storeOverlays has resolved. */
export function getOverlayImage(
  overlays: OverlaySource,
  level: number,
): ImageRequireSource | ImageURISource | undefined {
  return overlays.kind === 'bundled'
    ? BUNDLED_IMAGES[overlays.airportCode][level]
    : {
        uri: `file://${getDirectory(overlays)}/${getFileName(overlays, level)}`,
      };
}

/** Downloads the levels that are not stored yet, then deletes the airport's other versions. */
export async function storeOverlays(overlays: OverlaySource): Promise<void> {
  if (overlays.kind === 'bundled') {
    return;
  }
  const directory = getDirectory(overlays);
  const files = overlays.downloads.map(({ level, url }) => ({
    url,
    fileName: getFileName(overlays, level),
  }));
  for (const { url, fileName } of files) {
    if (!(await FileSystem.exists(`${directory}/${fileName}`))) {
      await downloadVerifiedFile({
        url,
        directory,
        fileName,
        signature: 'PNG',
      });
    }
  }
  for (const { name, path } of await FileSystem.readDir(directory)) {
    if (!files.some(({ fileName }) => fileName === name)) {
      await FileSystem.unlink(path);
    }
  }
}
