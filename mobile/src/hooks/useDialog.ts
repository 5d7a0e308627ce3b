import {useState} from 'react';

type DialogState = {isOpen: boolean; open: () => void; close: () => void};

export const useDialog = (): DialogState => {
  const [isOpen, setIsOpen] = useState(false);
  return {isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false)};
};
