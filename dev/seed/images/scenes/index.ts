import { drawBalloons } from './balloons';
import { drawBridge } from './bridge';
import { drawCampus } from './campus';
import { drawDataCentre } from './dataCentre';
import { drawFactory } from './factory';
import { drawFestival } from './festival';
import { drawFields } from './fields';
import { drawForestLake } from './forestLake';
import { drawHarbour } from './harbour';
import { drawLaboratory } from './laboratory';
import { drawLaunch } from './launch';
import { drawLighthouse } from './lighthouse';
import { drawMountains } from './mountains';
import { drawOldTown } from './oldTown';
import { drawOrbit } from './orbit';
import { drawSkyline } from './skyline';
import { drawSolarPark } from './solarPark';
import { drawStudio } from './studio';
import { drawViaduct } from './viaduct';
import { drawWindFarm } from './windFarm';

export const SCENES = {
  balloons: drawBalloons,
  bridge: drawBridge,
  campus: drawCampus,
  dataCentre: drawDataCentre,
  factory: drawFactory,
  festival: drawFestival,
  fields: drawFields,
  forestLake: drawForestLake,
  harbour: drawHarbour,
  laboratory: drawLaboratory,
  launch: drawLaunch,
  lighthouse: drawLighthouse,
  mountains: drawMountains,
  oldTown: drawOldTown,
  orbit: drawOrbit,
  skyline: drawSkyline,
  solarPark: drawSolarPark,
  studio: drawStudio,
  viaduct: drawViaduct,
  windFarm: drawWindFarm,
};

export type SceneName = keyof typeof SCENES;
