takeaway: Air scatters short blue waves far more than long red ones, so the sky glows blue and the low Sun's remaining light looks red.
keywords: [sky, blue, sunset, red, scattering, Rayleigh, clouds, atmosphere, wavelength]
steps:
  moon:
    title: A black sky at midday
    text: In photographs from the Moon, the ground is in blazing sunshine and the sky is black. It is the same Sun as ours. So when you look at a blue sky, what are you looking at?
    reveal: "**Sunlit air.** Its molecules knock a little of the passing light sideways, towards you. This is called **scattering**."
    icon: full-moon
  curve:
    text: Light is a wave, and its colour depends on its wavelength, measured in nanometres (nm), or millionths of a millimetre. Air molecules are far smaller still, and they scatter short waves much more strongly than long ones. Slide from red towards blue.
    figure:
      alt: Scattering falls steeply with wavelength. Compared with red light at 700 nanometres, green at 530 is scattered about 3 times as much and violet at 400 over 9 times.
      drawing:
        height: 216
        sliders:
          wavelength: { label: Wavelength, min: 400, max: 700, step: 10, value: 620, unit: nm }
        let: { hues: [275, 262, 240, 218, 195, 160, 120, 95, 72, 54, 34, 16, 4, 0, 0, 0], markerX: 32 + 0.85*(wavelength-400), markerY: 170 - 14*(700/wavelength)^4 }
        readouts: { Scattering compared with 700 nm: '× {fixed((700/wavelength)^4, 1)}' }
        svg: |
          <repeat n=16><rect x={24.5+17*i} y={170-14*(700/(400+20*i))^4} w=15 h={14*(700/(400+20*i))^4} rx=2 fill="{hsl(hues[i], 85, 54)}"/></repeat>
          <path d="M18 171H302" color=muted sw=1.5/>
          <repeat n=4><text x={32+85*i} y=185 color=muted>{400+100*i}</text></repeat>
          <text x=160 y=205 color=muted bold>Wavelength (nm)</text><text x=300 y=30 anchor=end bold>How much air scatters</text>
          <arrow from={markerX},{markerY-32} to={markerX},{markerY-8} sw=2.5/>
  blue-ratio:
    estimate: How many times more strongly does air scatter blue light of 450 nm than red light of 700 nm?
    figure: curve
    answer: 5.9
    unit: times
    tolerance: 0.1
    hint: Move the marker to the blue wavelength.
    why: Nearly six times. Violet is scattered more still, but sunlight holds less of it and our eyes respond to it weakly. The whole mixture looks pale blue.
  law:
    text: Lord Rayleigh found the rule in 1871. Scattering by tiny particles falls with the fourth power of the wavelength. Waves three times shorter are scattered 3 × 3 × 3 × 3 times as much.
    formula: \text{scattering} \propto \frac{1}{\lambda^4}
    symbols: { ∝: is proportional to, λ: wavelength }
    spoken: scattering is proportional to one over the wavelength to the fourth power
  ultraviolet:
    gap: Scattering by air falls with the fourth power of the wavelength. Ultraviolet at 350 nm is therefore scattered ___ times as much as red at 700 nm.
    answer: 16
    accept: [sixteen]
    hint: Find how many times shorter the wave is, and use that factor four times.
    why: 2 × 2 × 2 × 2 = 16. So much ultraviolet arrives from the open sky that you can burn in the shade of a beach umbrella.
  sunset:
    text: What is scattered out of a sunbeam is missing from the rest of it. At noon, the beam crosses little air and stays nearly white. At sunset it skims through over thirty times as much, losing its blue and then its green. Your sunset is the remains of someone else's blue sky.
    figure:
      alt: A person stands on the curved Earth under a shell of air. Noon light takes a short path from above. Sunset light takes a long path from the side, shedding blue and turning from pale yellow to red.
      caption: The air's thickness is exaggerated.
      drawing:
        height: 200
        svg: |
          <defs><linearGradient id=beam x1=0 y1=0 x2=1 y2=0><stop offset=0.1 stop-color=#FFE98A/><stop offset=0.55 stop-color=#FFA028/><stop offset=1 stop-color=#F0341F/></linearGradient></defs>
          <circle cx=250 cy=440 r=360 fill=blue-soft/><circle cx=250 cy=440 r=304 fill=green-mid/>
          <icon name=sun x=250 y=22 size=34/><icon name=sun x=22 y=120 size=34/>
          <text x=204 y=22 bold>Noon</text><text x=28 y=90 bold>Sunset</text>
          <rect x=246.5 y=42 w=7 h=66 fill=#FFE98A/>
          <rect x=42 y=116.5 w=198 h=7 fill=url(#beam)/>
          <g color=blue><arrow from=104,126 to=96,154/><arrow from=126,114 to=118,88/><arrow from=140,126 to=142,150/><arrow from=168,114 to=174,94 sw=1.5/></g>
          <circle cx=250 cy=117 r=4 fill=ink/><path d="M250 121v8l-3 7m3 -7l3 7" sw=2.5/>
          <text x=112 y=66 color=blue bold>Blue is scattered out</text>
  evening:
    timeline: You watch a snowy Andean peak from midday until the Sun sets. Put the colours of the sunlit snow in order.
    answer: { White: Midday, Pale yellow: Late afternoon, Orange: Shortly before sunset, Red: The last rays }
    hint: The path through the air keeps growing, and the shortest waves go first.
    why: White light without some of its blue looks yellow. Losing green as well leaves orange, and at last only the longest, red waves get through.
  clouds:
    tap: Clouds are made of clear droplets, each far bigger than a wave of light. A sunlit cloud looks white. What does that tell you about such droplets?
    answer: They scatter all colours about equally
    wrong:
      They scatter blue even more than air: Then clouds would look a deeper blue than the sky.
      They absorb the blue light: Sunlight with its blue removed looks yellow.
      They scatter no light at all: Then a cloud would be invisible.
    hint: What mixture of light do we see as white?
    why: The scattered light has the same mix as sunlight. Rayleigh's preference for blue holds only for particles much smaller than the wavelength.
