import { renderHook } from '@testing-library/react-native';
import { useIsOffline } from './queries.ts';
import { useReturnKeySubmit } from './use-return-key-submit.ts';

jest.mock('./queries.ts', () => ({ useIsOffline: jest.fn() }));

it.each([
  { isPending: false, isOffline: false, expectedSubmitCount: 1 },
  { isPending: true, isOffline: false, expectedSubmitCount: 0 },
  { isPending: false, isOffline: true, expectedSubmitCount: 0 },
])(
  'submits $expectedSubmitCount times with isPending=$isPending and isOffline=$isOffline',
  async ({ isPending, isOffline, expectedSubmitCount }) => {
    const submitForm = jest.fn();
    useIsOffline.mockReturnValue(isOffline);
    const { result } = await renderHook(() => useReturnKeySubmit({ isPending }, submitForm));

    result.current();

    expect(submitForm).toHaveBeenCalledTimes(expectedSubmitCount);
  },
);
