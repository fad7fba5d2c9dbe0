import { IoCameraOutline, IoTrashOutline } from 'react-icons/io5';
import {
  IMAGE_CONTENT_TYPES,
  MAX_IMAGE_MEGABYTES,
} from '../../../core/api/images';
import { buildImageUrl } from '../api/client';
import { useUploadImage } from '../api/menuFiles';
import FieldGroup from '../components/FieldGroup';
import FileButton from '../components/FileButton';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Row from '../components/Row';
import { useCurrentRestaurant } from '../shell/useCurrentRestaurant';
import styles from './PhotoField.module.css';

interface PhotoFieldProps {
  label: string;
  aspectRatio: number;
  imageUrl: string | null;
  onChange: (imageUrl: string | null) => void;
}

export default function PhotoField({
  label,
  aspectRatio,
  imageUrl,
  onChange,
}: PhotoFieldProps) {
  const upload = useUploadImage(useCurrentRestaurant().restaurant.id);
  return (
    <FieldGroup legend={label} error={upload.error?.message}>
      <div className={styles.frame} style={{ aspectRatio }}>
        {imageUrl ? (
          <img src={buildImageUrl(imageUrl, 960)} alt={`${label} preview`} />
        ) : (
          <>
            <Icon icon={IoCameraOutline} size={28} />
            JPEG, PNG or WebP, up to {MAX_IMAGE_MEGABYTES} MB
          </>
        )}
      </div>
      <Row justify="space-between">
        <FileButton
          accept={IMAGE_CONTENT_TYPES.join()}
          isLoading={upload.isPending}
          onFileSelect={file =>
            upload.mutate(file, { onSuccess: url => onChange(url) })
          }
        >
          {imageUrl ? 'Replace photo' : 'Add photo'}
        </FileButton>
        {imageUrl && (
          <IconButton
            icon={IoTrashOutline}
            label="Remove photo"
            onClick={() => onChange(null)}
          />
        )}
      </Row>
    </FieldGroup>
  );
}
