import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { toast } from '../../components/common';
import { useSendVideoLinkMutation } from '../../store/videoApi';

export default function useSendLink(roomId) {
  const [sendVideoLink] = useSendVideoLinkMutation();
  // Kept until a send succeeds, so a retry after a lost reply makes one message.
  const [messageId, setMessageId] = useState(() => uuid());

  return async function sendLink() {
    await sendVideoLink({ roomId, messageId }).unwrap();
    setMessageId(uuid());
    toast.success('Link sent by message');
  };
}
