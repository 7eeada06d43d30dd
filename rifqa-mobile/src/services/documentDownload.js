import { useMutation } from '@tanstack/react-query';
import { useApi } from './api.hooks';
import { exportFile } from './fileExport';
import { showErrorToast } from './toast';

/** A mutation that downloads `url` and offers it in the share sheet, or saves it in a browser. */
export function useDocumentDownload({ url, fileName, mimeType }) {
  const api = useApi();
  return useMutation({
    mutationFn: async () => exportFile({ bytes: await api.download(url), fileName, mimeType }),
    onError: showErrorToast,
  });
}
