takeaway: A jet engine's thrust is the mass of air that it moves each second times the speed that it adds, and moving more air gently takes less fuel.
keywords: [jet engine, turbofan, thrust, fan, turbine, compressor, bypass, momentum, fuel]
steps:
  fat-engines:
    title: Why have engines grown so fat?
    text: The first jet airliners had slim engines. Some of today's are over 3 m across, and about nine tenths of the air that enters never meets the flame. A hot **core** squeezes air, burns fuel in it and blows it through turbines. Those drive the compressor and a huge fan.
    figure:
      alt: A cutaway turbofan. Most air passes through the large front fan and around the core. The rest goes through a narrowing compressor, a burner and turbines, which are joined to the fan by a shaft.
      drawing:
        height: 226
        svg: |
          <rect x=44 y=50 w=166 h=120 fill=blue-soft/>
          <repeat n=2 as=side><g transform="translate(0 110) scale(1 {1-2*side})">
            <path d="M30 -62Q34 -76 100 -75Q170 -74 212 -58Q120 -62 30 -62Z" fill=grey-mid/>
            <path d="M86 -30Q160 -48 262 -26V0H86Z" fill=grey-mid/>
            <path d="M86 -28L160 -15V0H86Z" fill=blue-soft/><path d="M160 -15Q166 -26 196 -18L262 -24V0H160Z" fill=orange-soft/>
            <path d="M166 -13Q176 -24 198 -12Q178 -3 166 -13Z" fill=orange-mid/>
            <repeat n=8><path d="M{95+i*8.5} -4V{-25+i*1.5}" color=teal sw=3/></repeat>
            <repeat n=4><path d="M{206+i*11} -4V{-17-i}" color=red sw=4/></repeat>
            <path d="M58 -8L54 -59H72L70 -8Z" fill=blue-mid/>
            <arrow d="M80 -49Q170 -54 274 -42" color=blue sw=4/><arrow from=4,-38 to=46,-38 color=blue sw=4/><arrow from=264,-15 to=314,-12 color=orange sw=2.5/>
          </g></repeat>
          <path d="M36 110Q48 98 72 99V106H244V100L280 110L244 120V114H72V121Q48 122 36 110Z" fill=muted/>
          <label x=48 y=16 to=63,66>Fan</label><label x=230 y=18 to=230,63 color=blue>Bypass air</label>
          <label x=92 y=210 to=120,124>Compressor</label><label x=176 y=210 to=178,124>Burner</label><label x=252 y=210 to=228,124>Turbines</label>
  energy:
    sort: Follow the energy from a turbofan's fuel to the air that gives most of the thrust.
    answer: [Hot gas in the burner, Spinning turbines, The central shaft, The fan blades, Fast bypass air]
    ends: [First, Last]
    hint: The air moves from front to back, but the energy need not.
    why: Hot gas spins the turbines at the back, and the shaft carries that power forwards to the fan. The core is mostly a motor for turning the fan.
  thrust:
    text: The engine throws air backwards, so the air pushes the engine forwards. The force equals the momentum given to the air each second. Only the **added** speed counts, because in flight the air already arrives at the speed of the plane.
    formula: F = \dot m\,(v_{\text{out}} - v_{\text{in}})
    symbols: { F: thrust, ṁ: kilograms of air each second, v: speed of the air past the engine }
    spoken: thrust equals mass flow times the difference between speed out and speed in
  cruise:
    estimate: A plane cruises at 250 m/s. Each second its engine swallows 400 kg of air and sends it out at 350 m/s. What is the thrust?
    answer: 40
    unit: kN
    tolerance: 0.03
    hint: Multiply the mass each second by the speed that it gains.
    why: 400 × (350 − 250) = 40,000 N, or 40 kN.
  trade:
    text: You can get the same thrust from a little air thrown fast or a lot thrown gently. But thrust goes with speed, while the energy that you pay for goes with **speed squared**. Here is an engine on a test stand, always giving 100 kN.
    figure:
      alt: An engine of fixed thrust. As it takes more air each second, its fan grows, its jet gets wider and slower, and the power needed falls.
      drawing:
        height: 170
        sliders:
          flow: { label: Air each second, min: 100, max: 500, step: 25, value: 125, unit: kg }
        let: { radius: 2.9*sqrt(flow), speed: 100000/flow }
        readouts: { Jet speed: '{round(speed)} m/s', Power in the jet: '{fixed(speed/20, 1)} MW' }
        svg: |
          <rect x=130 y={85-radius*0.85} w=186 h={radius*1.7} fill=blue-soft/>
          <repeat n=3><arrow from=146,{85+(i-1)*radius*0.55} to={146+speed*0.165},{85+(i-1)*radius*0.55} color=blue sw=3/></repeat>
          <path d="M40 {81-radius}Q90 {72-radius} 138 {85-radius*0.85}V{85+radius*0.85}Q90 {98+radius} 40 {89+radius}Z" fill=grey-mid/>
          <ellipse cx=40 cy=85 rx={radius*0.4} ry={radius+1} fill=black stroke=grey-mid sw=6/>
          <repeat n=16><path d="M40 85l{radius*0.34*cosd(i*22.5)} {radius*0.9*sind(i*22.5)}" fill=none stroke=white opacity=0.6 sw=1.5/></repeat>
  saving:
    gap: At the same thrust, an engine that moves 500 kg of air a second instead of 125 kg puts ___ power into its jet.
    figure: trade
    answer: a quarter of the
    wrong: [a sixteenth of the, the same, four times the]
    hint: Compare the two settings, or work out half of the mass flow times speed squared.
    why: Each kilogram leaves at a quarter of the speed, with a sixteenth of the energy. There are four times as many, so the power drops from 40 MW to 10 MW. A slower jet is far quieter too.
  fighter:
    tap: Big, gentle fans save fuel. Why does a plane built to fly at 600 m/s use a slim engine with a fast jet?
    answer: The jet must leave faster than the air arrives
    wrong:
      A fast jet pushes harder on the air behind it: Thrust comes from speeding up air inside the engine, not from pushing on what is behind.
      A fast jet uses less fuel at any speed: At low flight speeds it wastes most of its energy in the exhaust.
      Slim engines take in more air: A smaller intake swallows less air at a given speed.
    hint: Put a 350 m/s jet and a 600 m/s plane into the thrust formula.
    why: If air arrives at 600 m/s and leaves a gentle fan at, say, 350 m/s, the engine is a brake. The best jet is only somewhat faster than the plane, and a huge fan would also add great drag at such speeds.
  choose:
    match: Match each craft to the way of moving air that suits its speed.
    answer:
      Hovering rescue craft: A rotor 15 m across
      Island-hopper at 130 m/s: Open propellers 4 m across
      Airliner at 250 m/s: Ducted fans 2 m across
      Fighter at 600 m/s: Hot jets 1 m across
    hint: The slower the craft, the slower and wider its stream of air can be.
    why: All four throw air to get thrust. Each moves as much air as is practical, as gently as its own speed allows.
