export const PASSWORD = 'vialdesk-dev';

export interface Login {
  label: string;
  name: string;
  email: string;
  phone: string;
}

function login(label: string, name: string, email: string, lastDigit: number): Login {
  return { label, name, email, phone: `98450 0000${lastDigit}` };
}

export const logins = {
  owner: login('Owner', 'Dr Anita Rao', 'anita@sunrise.example', 0),
  technician: login('Technician', 'Arun Nair', 'arun@sunrise.example', 1),
  frontDesk: login('Front desk', 'Priya Shetty', 'priya@sunrise.example', 2),
  secondTechnician: login('Second technician', 'Fatima Begum', 'fatima@sunrise.example', 3),
  secondFrontDesk: login('Second front desk', 'Sameer Joshi', 'sameer@sunrise.example', 4),
  newOwner: login('Owner of an empty lab', 'Dr Vikram Deshmukh', 'vikram@lotus.example', 5),
  notStaff: login('Not linked to a center', 'Manoj Gowda', 'manoj@network.example', 6),
  deactivated: login('Deactivated', 'Rahul Verma', 'rahul@sunrise.example', 7),
};
