import { keyOf } from '@attendance/client';
import { requestCalls, type LeaveRequest } from '@attendance/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useStack } from '../navigation/routes';

/** Opens a request on what its list already knows, so that it shows at once, and offline too. */
export function useOpenRequest(): (request: LeaveRequest) => void {
  const queries = useQueryClient();
  const navigation = useStack();
  return request => {
    const params = { id: request.id };
    queries.setQueryData(keyOf(requestCalls.read, { params }), request, {
      updatedAt: 0,
    });
    navigation.navigate('RequestDetail', params);
  };
}
