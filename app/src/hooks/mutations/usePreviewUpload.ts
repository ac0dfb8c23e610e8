import type { ExamFields, Preview } from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError, exchange, jsonOf } from '../../services/api';
import { sendWorkbook } from '../../services/device/transfer';
import type { Workbook } from './usePickWorkbook';

export interface Report {
  file: Workbook;
  fields: ExamFields;
}

/** The request, and the share of it that has been sent, from 0 to 1. Fails as `discarded` when the file is gone. */
export function usePreviewUpload(): [
  UseMutationResult<Preview, Error, Report>,
  number,
] {
  const [sent, setSent] = useState(0);
  const request = useMutation({
    async mutationFn({ file, fields }: Report) {
      if (file.wasCleared()) throw new ApiError('discarded');
      setSent(0);
      return jsonOf<Preview>(
        await exchange('/uploads/preview', outgoing =>
          sendWorkbook({ ...outgoing, file, fields, onProgress: setSent }),
        ),
      );
    },
  });
  return [request, sent];
}
