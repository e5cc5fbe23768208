// What the user says about a kick's goal and kicker, and the refits of the flight that follow.
import { applyFlight, getFlightOptions } from '../../domain/flight/kickFlight';
import { assignKick } from '../../domain/kickers/assignKick';
import { findLastSpot } from '../../domain/kicks/spots';
import { estimateFlight } from '../../engine/ball/estimateFlight';
import { readBackground, transferUprights } from '../../engine/ball/transferUprights';
import type { GrayImage } from '../../engine/camera/GrayImage';
import { getKickPath, readPoseFile } from '../../repositories/kickFiles';
import type { Uprights } from '../../schemas/flight';
import type { Kick, KickSpot } from '../../schemas/kick';
import type { Kicker } from '../../schemas/kicker';
import type { StoreContext } from '../loadStores';

type FlightContext = StoreContext<'kicks'>;

function refitKick(
  { services, kicks }: FlightContext,
  kickId: string,
  update: (kick: Kick) => Partial<Kick>,
): Promise<Kick> {
  return kicks.getState().updateKick(kickId, async (storedKick) => {
    const kick = { ...storedKick, ...update(storedKick) };
    const { measurements, tappedUprights } = kick;
    if (!measurements?.flight) return kick;
    // An unreadable pose file, which the review reports, must not block `update`.
    const analysis = await readPoseFile(services.fileStore, kickId).catch(() => null);
    if (!analysis?.ballTrack) return applyFlight(kick, measurements.flight);
    const flight = estimateFlight(analysis.ballTrack, {
      ...getFlightOptions(kick),
      uprights: tappedUprights,
    });
    return applyFlight({ ...kick, measurements: { ...measurements, flight } }, flight);
  });
}

/** The hash defaults to the kick's own. */
export async function saveKickSpot(
  context: FlightContext,
  kickId: string,
  spot: Pick<KickSpot, 'distanceYd'> & Partial<KickSpot>,
): Promise<void> {
  await refitKick(context, kickId, (kick) => ({
    spot: { ...findLastSpot([kick]), ...spot },
    spotSource: undefined,
  }));
}

/** The kicker's goal posts and foot can change an unscored kick's flight. */
export function moveKick(context: FlightContext, kickId: string, kicker: Kicker): Promise<Kick> {
  return refitKick(context, kickId, (kick) => assignKick(kick, kicker));
}

async function readContactBackground({ services }: FlightContext, kick: Kick): Promise<GrayImage> {
  const frameSource = await services.video.openFrameSource(
    services.fileStore.getUri(getKickPath(kick.id, 'video')),
  );
  const contactMs = kick.measurements?.eventsMs.contact ?? 0;
  return readBackground(frameSource, contactMs).finally(() => frameSource.close());
}

function hasFlightVideo({ measurements, videoByteCount }: Kick): boolean {
  return Boolean(measurements?.flight) && videoByteCount > 0;
}

/** Copies the tapped uprights of `source` to each target filmed from the same place. Never rejects. */
async function copyUprights(context: FlightContext, source: Kick, targets: Kick[]): Promise<void> {
  const { crashReporter, fileStore } = context.services;
  if (!source.tappedUprights) return;
  let sourceBackground: GrayImage | undefined;
  for (const target of targets.filter(hasFlightVideo)) {
    try {
      if ((await readPoseFile(fileStore, target.id)).ballTrack?.uprights) continue;
      sourceBackground ??= await readContactBackground(context, source);
      const background = await readContactBackground(context, target);
      const tappedUprights = transferUprights(source.tappedUprights, sourceBackground, background);
      if (tappedUprights) await refitKick(context, target.id, () => ({ tappedUprights }));
    } catch (error) {
      crashReporter.reportError(error, 'copy tapped uprights');
    }
  }
}

async function listOtherDayKicks({ kicks }: FlightContext, kick: Kick): Promise<Kick[]> {
  const day = await kicks.getState().loadDay(kick.localDate);
  return day.kicks.filter(({ id }) => id !== kick.id);
}

/** Resolves once the kick is saved. The day's other kicks get the uprights in the background. */
export async function saveTappedUprights(
  context: FlightContext,
  kickId: string,
  tappedUprights: Uprights,
): Promise<Kick> {
  const kick = await refitKick(context, kickId, () => ({ tappedUprights }));
  void copyUprights(context, kick, await listOtherDayKicks(context, kick));
  return kick;
}

/** Gives a newly tracked kick the day's latest tapped uprights, if the phone has not moved. */
export async function reuseTappedUprights(context: FlightContext, kick: Kick): Promise<void> {
  const source = (await listOtherDayKicks(context, kick)).find(
    (other) => other.tappedUprights && hasFlightVideo(other),
  );
  if (source) await copyUprights(context, source, [kick]);
}
