import type { Random } from '../random';
import { drawScales } from './drawScales';
import { PECTORAL_FIN, PELVIC_FIN, type Fin, type FishDesign } from './fishDesigns';
import { drawGradientStops } from './svg';

const BODY_OUTLINE = `M-400 12C-390 -20-350 -58-290 -92C-230 -134-150 -160-60 -156C60 -150 170 -95 235 -56
  C255 -46 275 -45 294 -50Q322 0 294 46C275 41 255 42 235 50C180 80 110 135-20 146
  C-130 154-230 125-300 88C-340 70-375 54-394 38Q-404 26-400 12Z`;
const GILL_EDGE = 'M-262 -66C-214 -52-196 -6-204 30C-210 66-240 94-280 104';

/** The rays are the dashes of a circle whose stroke is as wide as its diameter. */
function drawFin(id: string, { outline, rayOrigin: [x, y] }: Fin, gradientId: string): string {
  const rayCircle = `cx="${x}" cy="${y}" r="300" fill="none" stroke-width="590"`;
  return `
    <clipPath id="${id}"><path d="${outline}"/></clipPath>
    <path d="${outline}" fill="url(#${gradientId})" stroke="#140E0670" stroke-width="2"/>
    <g clip-path="url(#${id})">
      <circle ${rayCircle} stroke="#0E0A0450" stroke-dasharray="4 13"/>
      <circle ${rayCircle} stroke="#FFEBC430" stroke-dasharray="3 14" stroke-dashoffset="4"/>
      <path d="${outline}" fill="none" stroke="#FFE6BC20" stroke-width="12"/>
    </g>`;
}

function drawHead(): string {
  return `
    <path d="${GILL_EDGE}" fill="none" stroke="#0E0802B0" stroke-width="16" filter="url(#softBlur)"/>
    <path d="${GILL_EDGE}H-420V-130H-236Q-238 -90-262 -66Z" fill="url(#body)"/>
    <radialGradient id="cheek">${drawGradientStops(['#FFF4D090', '#FFF4D000'])}</radialGradient>
    <ellipse cx="-246" cy="12" rx="42" ry="64" fill="url(#cheek)"/>
    <ellipse cx="-322" cy="32" rx="40" ry="22" fill="url(#cheek)" opacity=".6"/>
    <g fill="none" stroke-linecap="round">
      <path d="${GILL_EDGE}" stroke="#FFF0C870" stroke-width="3"/>
      <path d="${GILL_EDGE}" stroke="#20140650" stroke-width="2" transform="translate(-10)"/>
      <path d="M-284 -44C-270 -6-274 40-318 62M-286 78Q-330 70-366 48" stroke="#20140660" stroke-width="2.5"/>
      <path d="M-268 -24L-226 -14M-266 -12L-220 12M-266 0L-226 38M-268 12L-242 58" stroke="#2014061C" stroke-width="2"/>
    </g>`;
}

/** Darkens the edge of the body and lights its shoulder, so that it looks round and wet. */
function drawShading(): string {
  return `
    <g fill="none" stroke-linecap="round">
      <g filter="url(#wideBlur)">
        <path d="${BODY_OUTLINE}" stroke="#0A0804A8" stroke-width="40"/>
        <path d="M-340 -70C-200 -170 40 -190 250 -56" stroke="#0E0C06A0" stroke-width="60"/>
        <path d="M-220 -44C-110 -84 50 -70 200 -18" stroke="#FFF8E068" stroke-width="30"/>
      </g>
      <path d="M-204 -22C-100 8 100 12 298 -2" stroke="#1A100450" stroke-width="2.5" stroke-dasharray="7 10"/>
      <path d="M-372 -14Q-336 -54-276 -80" stroke="#FFFFFF58" stroke-width="7" filter="url(#softBlur)"/>
    </g>`;
}

function drawMouth({ hasBarbels, bodyColors }: FishDesign): string {
  const barbels =
    '<path d="M-370 36Q-358 58-368 80Q-366 58-377 40ZM-388 24Q-380 38-386 50Q-386 38-393 28Z"/>';
  return `
    <ellipse cx="-368" cy="-10" rx="5" ry="3.5" fill="#140E06A0"/>
    <linearGradient id="lips" x2="0" y2="1">${drawGradientStops(bodyColors.slice(2))}</linearGradient>
    <g fill="url(#lips)" stroke="#3A241080" stroke-width="1.5" transform="translate(-79 6) scale(.8)">
      <path d="M-402 30Q-408 42-394 46Q-378 50-368 40Z"/>
      <path d="M-400 10Q-414 20-405 31Q-386 32-370 42Q-362 38-370 30Q-384 16-400 10Z"/>
      ${hasBarbels ? barbels : ''}
    </g>`;
}

function drawEye({ irisColor, eyeRadius }: FishDesign): string {
  return `
    <radialGradient id="iris">${drawGradientStops([irisColor, irisColor, irisColor, '#3A240C'])}</radialGradient>
    <g transform="translate(-326 -14) scale(${eyeRadius})">
      <circle r="1.3" fill="#140E0650" stroke="#FFF0C830" stroke-width=".1"/>
      <circle r="1" fill="url(#iris)"/>
      <circle cx="-.05" cy=".05" r=".54" fill="#060606"/>
      <ellipse cx="-.28" cy="-.32" rx=".22" ry=".16" fill="#FFFFFFE0"/>
    </g>`;
}

export function drawFish(design: FishDesign, random: Random): string {
  return `
    <linearGradient id="body" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="-150" y2="140">
      ${drawGradientStops(design.bodyColors)}
    </linearGradient>
    <linearGradient id="upperFin" y2="1">${drawGradientStops(design.upperFinColors)}</linearGradient>
    <linearGradient id="lowerFin" y2="1">${drawGradientStops(design.lowerFinColors)}</linearGradient>
    <clipPath id="bodyOutline"><path d="${BODY_OUTLINE}"/></clipPath>
    <g transform="scale(1 ${design.depthRatio})">
      ${drawFin('dorsal', design.dorsalFin, 'upperFin')}
      ${drawFin('tail', design.tailFin, 'upperFin')}
      ${drawFin('anal', design.analFin, 'lowerFin')}
      <path d="${BODY_OUTLINE}" fill="url(#body)"/>
      <g clip-path="url(#bodyOutline)">${drawScales(design, random)}${drawHead()}${drawShading()}</g>
      ${drawFin('pelvic', PELVIC_FIN, 'lowerFin')}
      ${drawFin('pectoral', PECTORAL_FIN, 'lowerFin')}
      ${drawMouth(design)}
    </g>
    ${drawEye(design)}`;
}
