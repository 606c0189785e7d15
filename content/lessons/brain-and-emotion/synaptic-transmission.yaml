takeaway: Neurons signal across gaps with chemicals that push the next cell towards or away from firing, and many drugs work by altering one step.
keywords: [synapse, neurotransmitter, receptor, serotonin, reuptake, drugs, inhibition, brain chemistry, Loewi]
steps:
  two-hearts:
    title: Spark or soup?
    text: In 1921 Otto Loewi slowed a frog's heart by stimulating its nerve. He then moved some of the fluid around it to a second heart, whose nerves had been removed. The second heart slowed too. What had he shown?
    reveal: The nerve had released a **chemical**. An electrical signal could not have been carried over in a pipette.
    icon: frog
  crossing:
    text: Most neurons never quite touch. They meet at a **synapse**, a gap about 20 nanometres wide, and signal across it with a chemical called a **neurotransmitter**. Step through one message.
    figure:
      alt: An axon terminal holds sacs of transmitter above a gap. A spike lets calcium in, a sac empties into the gap, the transmitter opens receptors on the next cell, and it is then pumped back.
      drawing:
        height: 236
        sliders:
          stage: { label: Stage, stages: [Spike, Release, Binding, Reuptake], value: 0 }
        let: { notes: [A spike lets calcium ions in., Calcium makes sacs empty into the gap., Receptors open and ions enter the next cell., Pumps take the transmitter back.], sacX: [128, 190, 160], sacY: [76, 72, 100] }
        svg: |
          <path d="M138 0V22C138 44 76 44 76 92Q76 122 110 122H210Q244 122 244 92C244 44 182 44 182 22V0Z" color=purple/>
          <path d="M30 210Q34 166 76 166H244Q286 166 290 210Z" color=teal/>
          <text x=262 y=26 color=purple bold>Sending cell</text><text x=36 y=144 color=muted>Gap</text><label x=282 y=146 to=218,162 w=70>Receptor</label>
          <rect x=208 y=113 w=16 h=17 rx=5 fill=green-mid/>
          <repeat n=3 as=sac><g if="sac < 2 or stage == 0"><circle cx={sacX[sac]} cy={sacY[sac]} r=14 fill=card stroke=purple sw=1.5/><repeat n=5><circle cx={sacX[sac]+7*cosd(i*72)} cy={sacY[sac]+7*sind(i*72)} r=3 fill=orange-mid/></repeat></g></repeat>
          <repeat n=3><rect x="{102+i*48-(stage == 2 ? 3 : 0)}" y=156 w=10 h=22 rx=4 fill=blue-mid/><rect x="{112+i*48+(stage == 2 ? 3 : 0)}" y=156 w=10 h=22 rx=4 fill=blue-mid/><g if="stage == 2"><circle cx={104+i*48} cy=153 r=3.5 fill=orange-mid/><circle cx={120+i*48} cy=153 r=3.5 fill=orange-mid/><arrow from={112+i*48},140 to={112+i*48},200 sw=1.5/></g></repeat>
          <g if="stage == 0"><arrow from=160,4 to=160,50 color=purple sw=3/><arrow from=50,78 to=100,90 color=pink/><text x=28 y=72 bold color=pink>Ca²⁺</text></g>
          <g if="stage == 1"><path d="M148 124A15 15 0 1 1 172 124" fill=card stroke=purple sw=1.5/><repeat n=9><circle cx={160+(i%3-1)*(6+floor(i/3)*15)} cy={114+floor(i/3)*15} r=3 fill=orange-mid/></repeat></g>
          <g if="stage == 3"><arrow d="M180 144Q216 146 216 96" color=green/><repeat n=3><circle cx={146+i*12} cy={140+i*2} r=3 fill=orange-mid/></repeat><circle cx=226 cy=90 r=3 fill=orange-mid/></g>
          <text x=160 y=225 bold>{notes[stage]}</text>
  no-calcium:
    tap: All the calcium is removed from the fluid around a synapse. Spikes still arrive, but the next cell is silent. What would make it respond?
    figure: crossing
    answer: Squirting transmitter into the gap
    wrong:
      Sending spikes at a much higher rate: Spikes cause release only by letting calcium in, and there is none.
      Blocking the reuptake pumps: That prolongs transmitter that has been released, but none has.
    hint: Find the broken step, and start the chain just after it.
    why: Release has failed, but the receptors are fine. They respond to the chemical wherever it comes from, which is why drugs can work at all.
  adding:
    text: Why bother with a gap? Because a chemical can say no as well as yes. **Excitatory** synapses raise the next cell's voltage, and **inhibitory** ones lower it. A neuron may have thousands, and fires when the total reaches threshold. In this toy version each input is worth 3 mV.
    figure:
      alt: A neuron receives up to eight excitatory and four inhibitory inputs. A gauge starts at minus 70 millivolts, and the cell fires when it reaches minus 55.
      drawing:
        height: 184
        sliders:
          excitatory: { label: Excitatory inputs, min: 0, max: 8, step: 1, value: 6 }
          inhibitory: { label: Inhibitory inputs, min: 0, max: 4, step: 1, value: 2 }
        let: { voltage: -70 + 3*(excitatory - inhibitory) }
        readouts: { Total: '{voltage} mV', The cell: "{voltage >= -55 ? 'fires' : 'is silent'}" }
        svg: |
          <rect x=222 y=14 w=18 h=158 rx=4 fill=surface/>
          <rect x=222 y={118-(voltage+70)*4} w=18 h={54+(voltage+70)*4} rx=4 fill=purple-mid/>
          <path d="M216 58h30M216 118h30" sw=1.5/><text x=250 y=58 anchor=start size=12>−55<br/>threshold</text><text x=250 y=118 anchor=start size=12>−70<br/>rest</text>
          <path d="M120 70Q136 88 200 88V96Q136 96 120 114A32 32 0 1 1 120 70Z" fill="{voltage >= -55 ? 'yellow-mid' : 'purple-mid'}"/><circle cx=96 cy=92 r=10 fill=black opacity=0.25/>
          <repeat n=12><g transform="translate(96 92) rotate({-55-i*23})" opacity="{(i < 8 ? i < excitatory : i-8 < inhibitory) ? 1 : 0.18}"><path d="M46 0H80" stroke="{i < 8 ? 'teal-mid' : 'red-mid'}" sw=3/><circle cx=42 r=6.5 fill="{i < 8 ? 'teal-mid' : 'red-mid'}"/></g></repeat>
  votes:
    estimate: A neuron rests at −70 mV and fires at −55 mV. Each excitatory input adds 0.5 mV and each inhibitory one subtracts 0.5 mV. With 12 inhibitory inputs active, how many excitatory ones does it need?
    answer: 42
    unit: inputs
    tolerance: 0
    hint: Count those needed to close the gap, then those needed to cancel the inhibition.
    why: Climbing 15 mV takes 30 inputs, and cancelling the inhibition takes 12 more. No single input decides anything.
  brakes:
    gap: GABA is the brain's main inhibitory transmitter. A poison that blocks GABA receptors is most likely to cause ___.
    answer: seizures
    wrong: [deep sleep, numbness, limp muscles]
    hint: What happens to each neuron's total when the minus signs are removed?
    why: Without inhibition, excitation spreads unchecked. Drugs that boost GABA's effect do the opposite, and are used as sedatives.
  drugs:
    text: Each step is a target. A drug can prevent release, imitate the transmitter, block its receptors or slow its removal. One that activates a receptor is an **agonist**. One that sits in it without activating it is an **antagonist**.
  diagnose:
    match: Nerves drive muscles with the transmitter acetylcholine. Match each laboratory result to the poison's action.
    answer:
      The nerve fails, but added transmitter works: Prevents release
      Neither the nerve nor added transmitter works: Blocks receptors
      Each signal from the nerve lasts too long: Slows removal
      The muscle contracts even with its nerve gone: Imitates the transmitter
    hint: For each result, work out which steps must still be working.
    why: In order, these describe botulinum toxin, the Amazonian arrow poison curare, some insecticides, and nicotine in large doses.
  not-levels:
    text: Be wary of calling any transmitter "the happiness chemical". Its effect depends on the receptor and the circuit. Common antidepressants block the reuptake of serotonin within hours, yet take weeks to help. That is one reason why researchers doubt that depression is simply a shortage of serotonin.
