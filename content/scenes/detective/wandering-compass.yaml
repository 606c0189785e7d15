title: The wandering compass
order: 6
lesson: magnetic-field-of-a-current
brief: Off Luzon in the Philippines, Captain Reyes steers due north by her compass, as on every other night. Tonight she ends up far off course.
alt: A boat's wheelhouse at night, with a compass, a loudspeaker, a brass bell, a spare compass and stars through the window.
picture:
  background: ['#070F2E', '#1B4A7A']
  svg: |
    <stars x="180" y="70" r="210" count="190"/><glow x="92" y="96" r="26" color="#DDEBFF"/><path d="M92 85l3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill="#fff"/>
    <path d="M0 150h360v70H0z" fill="#0C2C54"/><path d="M190 150q30-30 56-12t50 12z" fill="#071A33"/><path d="M40 168h40m50 12h56m50-14h44M70 190h30" stroke="#6FA8DC" stroke-width="2" opacity=".6"/>
    <path d="M0 0h360v360H0zM34 26 18 204h324L326 26z" fill="#5A3019" fill-rule="evenodd"/><path d="M34 26 18 204h324L326 26z" fill="none" stroke="#A9693A" stroke-width="6"/><path d="M0 212h360v58H0z" fill="#8A5230"/><path d="M0 270h360v90H0z" fill="#3B1F10"/><glow x="180" y="230" r="160" color="#FFB85C" opacity=".4"/>
    <path d="M284 26v22" stroke="#C9973F" stroke-width="3"/><icon name="bell" x="284" y="68" r="24"/><icon name="compass" x="164" y="226" r="33"/>
    <rect x="208" y="188" width="46" height="68" rx="8" fill="#1C2030"/><circle cx="231" cy="232" r="16" fill="#39404F" stroke="#4DD0E1" stroke-width="2"/><circle cx="231" cy="232" r="5" fill="#10131F"/><circle cx="231" cy="202" r="6" fill="#39404F"/><icon name="paperclip" x="257" y="234" r="9" rotate="-45"/>
    <icon name="game:ship-wheel" x="180" y="340" r="68" color="#D49A5E"/><path d="M18 298h66v46H18z" fill="#E9DCC3" transform="rotate(-8 50 320)"/><icon name="compass" x="52" y="320" r="16" rotate="-30"/><icon name="ring-buoy" x="318" y="318" r="30"/>
clues:
  - { name: Pole Star, x: 92, y: 96, text: 'The Pole Star stands well to the left of the bow. The sea is calm, with no wind.' }
  - { name: Main compass, x: 162, y: 226, text: It says that the bow points due north. The needle swings freely and always settles in the same place. }
  - { name: Loudspeaker, x: 232, y: 222, text: A big new loudspeaker. A paper clip is clinging to its back. }
  - { name: Bell, x: 284, y: 68, text: 'The bell is also new. It is solid brass, an alloy of copper and zinc.' }
  - { name: Spare compass, x: 52, y: 320, text: 'Two metres from the wheel, this one points straight towards the Pole Star.' }
verdict:
  prompt: What sent the boat off course?
  answer: A magnet in the loudspeaker
  wrong:
    The metal of the new bell: Brass is not magnetic, so a compass ignores it.
    A current pushing the boat: A current moves a boat, but cannot make a compass disagree with the stars.
proof:
  prompt: The mate thinks that the Earth's magnetic field itself has shifted. Which clue proves him wrong?
  clue: Spare compass
  hint: A change in the whole planet's field would affect everything on board alike.
explanation: >-
  A compass lines up with the total magnetic field where it sits. Most loudspeakers contain a strong
  permanent magnet, which at close range rivals the Earth's weak field. Its pull fades quickly with
  distance, so the spare compass still told the truth.
