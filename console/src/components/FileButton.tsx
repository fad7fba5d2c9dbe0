import { type ChangeEvent, useRef } from 'react';
import Button, { type ButtonProps } from './Button';

interface FileButtonProps extends Omit<ButtonProps, 'onClick'> {
  accept: string;
  onFileSelect: (file: File) => void;
}

export default function FileButton({
  accept,
  onFileSelect,
  ...buttonProps
}: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) {
      onFileSelect(file);
    }
    // Selecting the same file again must fire another change event.
    target.value = '';
  }

  return (
    <>
      <Button onClick={() => inputRef.current?.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        hidden
        onChange={handleChange}
      />
    </>
  );
}
