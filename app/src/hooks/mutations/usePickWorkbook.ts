import { ERROR_STATUS, WORKBOOK_LIMITS } from '@exam-results/core/constants';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from '../../services/api';
import type { PickedFile } from '../../services/device/types';
import {
  discardWorkbook,
  pickWorkbook,
} from '../../services/device/workbookPicker';

/** Null when the user cancels. A file that is too large is refused before it costs an upload. */
export function usePickWorkbook(): UseMutationResult<
  PickedFile | null,
  Error,
  void
> {
  return useMutation({
    async mutationFn() {
      const file = await pickWorkbook();
      if (file === null) return null;
      if ((file.size ?? 0) > WORKBOOK_LIMITS.bytes) {
        await discardWorkbook(file);
        throw new ApiError('file_too_large', ERROR_STATUS.file_too_large);
      }
      return file;
    },
  });
}
