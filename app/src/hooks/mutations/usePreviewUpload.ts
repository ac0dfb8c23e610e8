import type { ExamFields, Preview } from '@exam-results/core/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { exchange, jsonOf } from '../../services/api';
import { sendWorkbook } from '../../services/device/transfer';
import type { PickedFile } from '../../services/device/types';

export interface Submission {
  file: PickedFile;
  fields: ExamFields;
}

/** The request, and the share of it that has been sent, from 0 to 1. */
export function usePreviewUpload(): [
  UseMutationResult<Preview, Error, Submission>,
  number,
] {
  const [sent, setSent] = useState(0);
  const request = useMutation({
    async mutationFn({ file, fields }: Submission) {
      setSent(0);
      return jsonOf<Preview>(
        await exchange(
          '/uploads/preview',
          outgoing =>
            sendWorkbook({ ...outgoing, file, fields, onProgress: setSent }),
          { dropIfErased: true },
        ),
      );
    },
  });
  return [request, sent];
}
