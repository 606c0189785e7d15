takeaway: A loop oscillates if its gain is still 1 where its lag reaches 180°, and the phase margin says how much more lag, or delay, it can bear.
keywords: [Bode plot, phase margin, delay, shower, oscillation, crossover frequency, lag, stability, feedback]
steps:
  shower:
    title: Scalded, frozen, scalded again
    text: In a strange shower, you turn the tap at a rate proportional to how wrong the water feels. But the water takes 2 seconds to reach you, so you keep correcting errors that you have already fixed. React more keenly and see what happens.
    figure:
      alt: Shower temperature rising from 30 towards 38 degrees. With low gain it approaches smoothly. With more gain it swings, and near 0.8 the swings stop dying away.
      plot:
        sliders:
          gain: { label: Gain K, min: 0.1, max: 0.9, step: 0.05, value: 0.6, unit: per s }
        x: { min: 0, max: 20, step: 5, title: Time (s) }
        y: { min: 22, max: 54, ticks: [30, 38, 46], title: Water (°C) }
        series:
          - color: orange
            y: 30 + 8*(gain*max(0, x-2) - (gain*max(0, x-4))^2/2 + (gain*max(0, x-6))^3/6 - (gain*max(0, x-8))^4/24 + (gain*max(0, x-10))^5/120 - (gain*max(0, x-12))^6/720 + (gain*max(0, x-14))^7/5040 - (gain*max(0, x-16))^8/40320 + (gain*max(0, x-18))^9/362880)
  half-cycle:
    text: Follow a sine wave once round the loop. If it comes back **half a cycle** late, it is upside down, and subtracting it reinforces the wobble. If it also comes back no smaller, the wobble sustains itself. A delay T leaves a wave's size alone, but lags it by ωT radians.
  lag:
    estimate: A signal is delayed by 0.05 s. By how many degrees does that lag a 2 Hz wave?
    answer: 36
    unit: degrees
    tolerance: 0.03
    hint: What fraction of one period is the delay?
    why: The period is 0.5 s, so the delay is a tenth of a cycle. At 10 Hz the same delay would be a full 180°.
  bode:
    text: A **Bode plot** shows the loop's gain and phase at each frequency. Your turning hand is an integrator, with gain K/ω and a lag of 90°, and the pipe adds its delay. Find the **crossover**, where the gain is 1. The phase left there before −180° is the **phase margin**.
    figure:
      alt: Above, loop gain falls in a straight line on logarithmic axes and crosses 1 at a frequency equal to K. Below, phase starts near minus 90 degrees and curves down through minus 180. A bar marks the margin at the crossover.
      caption: The shower loop, with its 2 s delay.
      drawing:
        height: 256
        sliders:
          gain: { label: Gain K, min: 0.1, max: 0.9, step: 0.05, value: 0.4, unit: per s }
        let: { crossX: 270 + 170*log10(gain), margin: 90 - deg(2*gain) }
        readouts: { Crossover: '{fixed(gain, 2)} rad/s', Phase margin: '{round(margin)}°' }
        svg: |
          <rect x=49 y=6 w=251 h=100 fill=surface/><rect x=49 y=116 w=251 h=110 fill=surface/><path d="M49 56H300" color=muted dashed sw=1.2/><path d="M49 190H300" color=red dashed sw=1.2/>
          <g size=12 color=muted><text x=36 y=18>10</text><text x=38 y=56>1</text><text x=34 y=94>0.1</text><text x=28 y=122>−90°</text><text x=24 y=190>−180°</text><text x=100 y=240>0.1</text><text x=181 y=240>0.3</text><text x=282 y=240>1 rad/s</text></g>
          <text x=274 y=18 bold color=blue>Gain</text><text x=80 y=150 bold color=purple>Phase</text>
          <curve x="270+170*t" y="120+70*deg(2*10^t)/90" from=-1.3 to=0.07 color=purple sw=2.5/>
          <path d="M49 {56-38*log10(gain/0.05)}L300 {56-38*log10(gain/1.5)}" color=blue sw=2.5/>
          <path d="M{crossX} 56V190" color=muted sw=1/><circle cx={crossX} cy=56 r=5 fill=blue/><path d="M{crossX} 190v{-margin*70/90}" color="{margin > 0 ? 'green' : 'red'}" sw=6 stroke-linecap=butt/>
  sixty:
    gap: Designers often want a phase margin of about 60°. For this loop, that means a gain K near ___ per second.
    figure: bode
    answer: 0.25
    wrong: [0.1, 0.5, 0.8]
    hint: The integrator has used 90° already, so the delay may add only 30°.
    why: The integrator lags by 90°, which leaves 30° for the delay. That is 0.52 rad, so 2ω = 0.52 and the crossover is at 0.26 rad/s. By K = 0.79 the margin has gone altogether.
  margins:
    match: Match each loop's phase at crossover to its response after a nudge.
    answer:
      −95°: Settles with no overshoot
      −160°: Rings, then settles
      −180°: Oscillates steadily
      −200°: Oscillates ever more wildly
    hint: Work out how much margin each has left.
    why: The margins are 85°, 20°, 0° and −20°. As a rough guide, the damping ratio is the phase margin in degrees divided by 100.
  budget:
    text: The margin is a budget for delay that you did not plan for. Divide it, in radians, by the crossover frequency, and you have the extra delay that would use it up. A fast loop therefore needs fresh information, and no tuning can get round that.
    formula: T_{\text{extra}} = \frac{\text{phase margin}}{\omega_c}
    spoken: the extra delay allowed is the phase margin over the crossover frequency
  network:
    estimate: A robot's loop crosses over at 20 rad/s with a phase margin of 46°, or 0.8 rad. Its sensor is moved onto a wireless link. How much delay brings it to the edge of instability?
    answer: 40
    unit: ms
    tolerance: 0.04
    hint: The delay's lag at the crossover must equal the margin.
    why: 0.8 ÷ 20 = 0.04 s. A delay that you would never notice on a phone call is enough to set this arm shaking.
  rover:
    tap: A driver on Earth steers a Moon rover, with a round-trip delay of nearly 3 s, and it weaves from side to side. What will help?
    answer: Make smaller, gentler corrections
    wrong:
      Make sharper corrections: More gain raises the crossover frequency, where the delay costs even more phase.
      Use a sharper camera: A clearer picture is just as late.
      Send a stronger radio signal: It would travel at the same speed of light.
    hint: The delay is fixed. Which way must the crossover frequency move?
    why: Lower gain moves the crossover down to where 3 s is a small part of a cycle. The response is slower, but it settles.
