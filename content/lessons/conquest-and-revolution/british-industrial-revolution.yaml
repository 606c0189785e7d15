takeaway: One leading explanation of why industry began in Britain is that dear labour and cheap coal made crude early machines profitable there before anywhere else.
keywords: [Industrial Revolution, steam engine, coal, factory, Britain, cotton, spinning jenny, wages, Watt, Newcomen]
steps:
  terrible-engine:
    title: A dreadful machine
    text: Thomas Newcomen's steam pump of 1712 wasted over 99% of the energy in its coal. Almost anywhere, horses would have been cheaper. Yet hundreds were built. Who could afford to run one?
    reveal: "**Coal mines.** They needed draining, and had heaps of coal too small to sell."
    figure:
      alt: A Newcomen engine. A coal fire heats a boiler under a cylinder. The piston pulls one end of a rocking beam, and the other end lifts a pump rod in a flooded mine shaft.
      drawing:
        height: 230
        svg: |
          <path d="M4 176H236V226H4ZM272 176H316V226H272Z" fill=brown-soft/><rect x=236 y=204 w=36 h=22 fill=blue-mid/>
          <rect x=164 y=40 w=24 h=136 fill=red-mid/><repeat n=13><path d="M164 {50+i*10}h24" stroke=black sw=0.8 opacity=0.3/></repeat>
          <g transform="rotate(-6 176 34)" fill=brown-mid><rect x=102 y=28 w=148 h=12/><path d="M108 12Q90 34 108 56ZM244 12Q262 34 244 56Z"/></g><circle cx=176 cy=34 r=4 fill=black/>
          <path d="M99 42V92M254 28V214" stroke=ink sw=2/><rect x=246 y=208 w=16 h=8 fill=grey-mid/>
          <rect x=84 y=96 w=30 h=24 fill=blue-soft/><path d="M83 72V120H115V72M99 120v10" fill=none stroke=grey-mid sw=4/><rect x=85 y=90 w=28 h=6 fill=ink/>
          <path d="M66 158Q66 128 99 128Q132 128 132 158Z" fill=orange-mid/><rect x=62 y=158 w=74 h=18 fill=grey-mid/><icon name=fire x=99 y=166 size=22/>
          <label x=36 y=82 to=84,93 w=56>Piston</label><label x=30 y=128 to=72,144 w=50>Boiler</label><label x=290 y=110 to=255,124 w=48>Pump rod</label><text x=190 y=208>Flooded mine</text>
  prices:
    text: An invention spreads only where it pays. The historian Robert Allen argues that eighteenth-century Britain had unusual prices. Thriving trade had pushed wages up, while coal near the mines was the cheapest fuel in the world. So Britons gained most from machines that burnt fuel to save labour.
    figure:
      alt: Two bars compare the daily cost of ten hand workers with that of a machine, which needs two workers, ten sacks of coal and 40 pence of upkeep. Sliders set the wage and the price of coal.
      caption: Invented costs, in pence a day, for the same output.
      drawing:
        height: 156
        sliders:
          wage: { label: Daily wage, min: 4, max: 24, step: 2, value: 8, unit: pence }
          coalPrice: { label: Sack of coal, min: 2, max: 16, step: 2, value: 12, unit: pence }
        let: { handCost: 10*wage, machineCost: 2*wage+10*coalPrice+40 }
        readouts: { Cheaper: "{handCost < machineCost ? 'hand work' : handCost == machineCost ? 'neither' : 'the machine'}" }
        svg: |
          <text x=10 y=14 anchor=start bold>Ten hand workers</text><text x=10 y=74 anchor=start bold>A machine, two workers, ten sacks</text>
          <text x=70 y=142 bold color=teal>Wages</text><text x=160 y=142 bold color=orange>Coal</text><text x=250 y=142 bold color=muted>Upkeep</text>
          <rect x=10 y=26 w={handCost} h=28 fill=teal-mid/><text x={16+handCost} y=40 anchor=start>{handCost}</text>
          <rect x=10 y=86 w={2*wage} h=28 fill=teal-mid/><rect x={10+2*wage} y=86 w={10*coalPrice} h=28 fill=orange-mid/><rect x={machineCost-30} y=86 w=40 h=28 fill=grey-mid/><text x={16+machineCost} y=100 anchor=start>{machineCost}</text>
  break-even:
    gap: In this model, with coal at 4 pence a sack, the machine and the hand workers cost the same when the daily wage is ___ pence.
    figure: prices
    answer: 10
    accept: [ten]
    hint: Set the coal price, then raise the wage until the bars are level.
    why: The machine saves eight wages and costs 40 + 40 = 80 pence in coal and upkeep. Above 10 pence a day it pays. With coal at 12, wages would have to pass 20.
  adopters:
    sort: The same steam-driven machine is offered in three towns. Order them by how likely it is to be bought.
    answer: [High wages and cheap coal, High wages and dear coal, Low wages and dear coal]
    ends: [Most likely, Least likely]
    hint: The machine swaps one cost for the other.
    why: It saves most where workers are expensive and costs least where fuel is cheap. A manufacturer who refused it in the third town was not backward. He had done his sums.
  improving:
    text: Once engines were in use, engineers learnt from them. James Watt's separate condenser, patented in 1769, stopped the cylinder being cooled at every stroke. Cornish engineers, who had to ship their coal in, then saved more fuel with high-pressure steam.
    figure:
      alt: The coal needed for one horsepower for an hour falls from about 20 kg in the 1720s to 8 kg in the early 1770s, 4 kg with Watt's engine and 1.5 kg in the 1830s.
      caption: Approximate figures for good pumping engines.
      bar:
        title: Coal per horsepower for an hour (kg)
        horizontal: true
        bars: [["Newcomen, 1720s", 20], ["Improved Newcomen, 1770s", 8], ["Watt, 1780s", 4], ["Cornish, 1830s", 1.5]]
  dear-coal:
    estimate: An early engine burns 20 kg of coal for a job, and a later one 1.5 kg. How many times dearer can coal be for the later engine, with no rise in the fuel bill?
    answer: 13.3
    unit: times
    hint: The bill is the quantity multiplied by the price.
    why: 20 ÷ 1.5 is about 13. By improving the engine, British engineers made it pay in countries with dear coal, and so undid their own advantage.
  spread:
    timeline: As engines used less fuel, they could work ever farther from a coal heap. Order these uses.
    answer:
      Pumping water at a coal mine: 1712
      Turning machines in a cotton mill: 1785
      Hauling passengers between two cities: 1830
      Carrying cargo from Britain to China: 1866
    hint: Which must carry its own fuel, and for how far?
    why: A mine has fuel on the spot and a mill can have it delivered. A locomotive carries hours of coal, and an ocean steamer weeks of it.
  debate:
    text: The explanation is disputed. Some historians find that spinners' wages were not high, and that mills sought the cheap labour of women and children. Others stress Britain's skilled mechanics and scientific culture, or its empire, which supplied markets and, with the United States, cotton grown by enslaved people.
  test-theory:
    tap: Which discovery would most weaken the theory that high wages and cheap coal explain Britain's early lead?
    answer: A region with the same prices knew of the machines but ignored them
    wrong:
      French manufacturers tried the machines and gave them up as too costly: With lower wages and dearer coal, that is just what the theory predicts.
      The earliest engines were clustered on the coalfields: That supports it, since fuel was cheapest there.
      Indian weavers, on low wages, kept working by hand: The theory expects hand work to last where labour is cheap.
    hint: Look for a case in which the cause is present and the effect is missing.
    why: If the same incentives produced no machines elsewhere, something besides prices must have mattered. Historians test explanations by hunting for such cases.
