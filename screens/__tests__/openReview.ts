import { createTestServices } from '../../dev/testing/createTestServices';
import { pressButton } from '../../dev/testing/pressControl';
import { renderApp } from '../../dev/testing/renderApp';

/** Opens the review of a kick from its row on Home. `scenario.kicks` are older kicks. */
export async function openReview(kickSpec = {}, scenario = {}) {
  const services = createTestServices();
  const kick = {
    createdAt: '2027-03-10T16:05',
    videoUri: services.fileStore.createTemporaryFile(),
    ...kickSpec,
  };
  await renderApp(
    {
      user: 'subscriber',
      hasConsent: true,
      now: '2027-03-10T18:00',
      ...scenario,
      kicks: [...(scenario.kicks ?? []), kick],
    },
    services,
  );
  await pressButton(/^(?!Retry).*4:05 PM/);
  return services;
}
