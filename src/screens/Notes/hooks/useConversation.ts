import { useEffect, useState } from 'react';

import { synchronize, useRecords } from '../../../stores/syncStore';

/** A note that the device lacks is loading until one sync has run, because the server may just have made it. */
export function useConversation(conversationId: string) {
  const conversations = useRecords('conversations');
  const [hasSynchronized, setHasSynchronized] = useState(false);

  useEffect(() => {
    void synchronize().then(() => setHasSynchronized(true));
  }, []);

  return {
    conversation: conversations?.find(({ id }) => id === conversationId),
    isLoading: !conversations || !hasSynchronized,
  };
}
