import { X } from 'lucide-react';
import { useEffect } from 'react';

import { showNotice, useNotice } from './stores/notice';

const DONE_SHOWN_MS = 4000;

export function NoticeToast() {
  const { notice } = useNotice();

  useEffect(() => {
    if (notice?.tone !== 'done') return;
    const timer = setTimeout(() => showNotice(null), DONE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <div className="toast" role="alert" data-tone={notice.tone}>
      {notice.text}
      <button aria-label="Dismiss" onClick={() => showNotice(null)}>
        <X size={16} />
      </button>
    </div>
  );
}
