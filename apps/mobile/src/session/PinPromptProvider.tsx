import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { type AuthorizationRequest, PinPromptContext } from './pin-prompt.ts';
import { PinPrompt, type PinPromptProps } from './PinPrompt.tsx';

export function PinPromptProvider({ children }: { children: ReactNode }): ReactNode {
  const [promptProps, setPromptProps] = useState<PinPromptProps | null>(null);
  const isOpenRef = useRef(false);

  const requestAuthorization = useCallback(
    async <Result,>({ description, sendRequest }: AuthorizationRequest<Result>) => {
      // A double tap must not replace the prompt of a request that is already in flight.
      if (isOpenRef.current) {
        return null;
      }
      isOpenRef.current = true;
      Keyboard.dismiss();
      try {
        return await new Promise<Result | null>((resolve, reject) => {
          setPromptProps({
            description,
            sendRequest: async (authorization) => resolve(await sendRequest(authorization)),
            onCancel: () => resolve(null),
            onError: reject,
          });
        });
      } finally {
        isOpenRef.current = false;
        setPromptProps(null);
      }
    },
    [],
  );

  return (
    <PinPromptContext value={requestAuthorization}>
      {children}
      {promptProps && <PinPrompt {...promptProps} />}
    </PinPromptContext>
  );
}
